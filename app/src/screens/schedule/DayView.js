import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Placeholder } from '../../components/Placeholder';
import {
    formatDateKey,
    isDateKeyInRange,
    listWeekDateKeys,
    shiftDateKey,
} from '../../lib/calendarDates';
import { listMeetings } from '../../lib/classMeetings';
import { spacing } from '../../theme/tokens';
import { DayButton } from './DayButton';
import { MeetingCard } from './MeetingCard';
import { MeetingDots } from './MeetingDots';
import { clockPropType, termPropType } from './propTypes';
import { SwipeArea } from './SwipeArea';
import { useCalendarMargin } from './useCalendarMargin';
import { WeekNavigator } from './WeekNavigator';

export function DayView({ term, clock, dateKey, onDateChange, onMeetingPress }) {
    const marginHorizontal = useCalendarMargin();
    const { todayKey } = clock;
    const dateKeys = listWeekDateKeys(dateKey);
    const meetings = listMeetings(term, dateKey);
    const canReturnToToday = isDateKeyInRange(todayKey, term) && dateKey !== todayKey;

    return (
        <>
            <Card style={[styles.calendar, { marginHorizontal }]}>
                <WeekNavigator
                    term={term}
                    dateKey={dateKey}
                    displayedDateKeys={dateKeys}
                    todayKey={canReturnToToday ? todayKey : undefined}
                    onDateChange={onDateChange}
                />
                <View role="radiogroup" aria-label="Day" style={styles.days}>
                    {dateKeys.map(dayKey => (
                        <DayButton
                            key={dayKey}
                            role="radio"
                            aria-checked={dayKey === dateKey}
                            dateKey={dayKey}
                            isToday={dayKey === todayKey}
                            isHighlighted={dayKey === dateKey}
                            disabled={!isDateKeyInRange(dayKey, term)}
                            onPress={() => onDateChange(dayKey)}
                        >
                            <MeetingDots meetings={listMeetings(term, dayKey)} />
                        </DayButton>
                    ))}
                </View>
            </Card>
            <SwipeArea
                style={styles.meetings}
                onSwipe={direction => onDateChange(shiftDateKey(dateKey, direction))}
            >
                {meetings.map(meeting => (
                    <MeetingCard
                        key={meeting.classSession.id}
                        meeting={meeting}
                        currentTime={clock.currentTime}
                        onPress={() => onMeetingPress(meeting)}
                    />
                ))}
                {meetings.length === 0 && (
                    <Placeholder
                        isCompact
                        icon="cafe-outline"
                        title={`No classes on ${formatDateKey(dateKey, 'EEEE')}`}
                        hint={
                            term.noClassDates.includes(dateKey)
                                ? 'The university holds no classes on this date.'
                                : 'Your day is free.'
                        }
                    />
                )}
            </SwipeArea>
        </>
    );
}

DayView.propTypes = {
    term: termPropType.isRequired,
    clock: clockPropType.isRequired,
    dateKey: PropTypes.string.isRequired,
    onDateChange: PropTypes.func.isRequired,
    onMeetingPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    calendar: { padding: 0 },
    days: { flexDirection: 'row' },
    meetings: { gap: spacing.md },
});
