import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { isDateKeyInRange, listWeekDateKeys, shiftDateKey } from '../../lib/calendarDates';
import { listMeetings } from '../../lib/classMeetings';
import { getHourRange, getInitialDateKey, listVisibleDateKeys } from '../../lib/weekGrid';
import { spacing } from '../../theme/tokens';
import { DayButton } from './DayButton';
import { DayColumn } from './DayColumn';
import { HOUR_LABEL_WIDTH, HourLines } from './HourLines';
import { clockPropType, termPropType } from './propTypes';
import { SwipeArea } from './SwipeArea';
import { useCalendarMargin } from './useCalendarMargin';
import { WeekNavigator } from './WeekNavigator';

// The page margins, the hour labels and the grid's right padding.
const NON_COLUMN_WIDTH = 2 * spacing.lg + HOUR_LABEL_WIDTH + spacing.xs;

export function WeekView({ term, clock, dateKey, onDateChange, onDayPress, onMeetingPress }) {
    const { todayKey } = clock;
    const dateKeys = listVisibleDateKeys(dateKey, term.classSessions);
    const meetingsByDay = dateKeys.map(dayKey => listMeetings(term, dayKey));
    const hourRange = getHourRange(meetingsByDay.flat());
    const marginHorizontal = useCalendarMargin();
    const gridWidth = useWindowDimensions().width - 2 * marginHorizontal - NON_COLUMN_WIDTH;
    const columnWidth = gridWidth / dateKeys.length;
    const initialDateKey = getInitialDateKey(term, todayKey);
    const canReturnToToday =
        isDateKeyInRange(todayKey, term) && !listWeekDateKeys(dateKey).includes(initialDateKey);

    return (
        <Card style={[styles.card, { marginHorizontal }]}>
            <WeekNavigator
                term={term}
                dateKey={dateKey}
                displayedDateKeys={dateKeys}
                todayKey={canReturnToToday ? initialDateKey : undefined}
                onDateChange={onDateChange}
            />
            <View style={styles.columns}>
                {dateKeys.map(dayKey => (
                    <DayButton
                        key={dayKey}
                        dateKey={dayKey}
                        isToday={dayKey === todayKey}
                        isHighlighted={dayKey === todayKey}
                        disabled={!isDateKeyInRange(dayKey, term)}
                        onPress={() => onDayPress(dayKey)}
                    />
                ))}
            </View>
            <SwipeArea
                style={styles.grid}
                onSwipe={direction => onDateChange(shiftDateKey(dateKey, 7 * direction))}
            >
                <HourLines hourRange={hourRange} />
                <View style={[StyleSheet.absoluteFill, styles.columns]}>
                    {dateKeys.map((dayKey, index) => (
                        <DayColumn
                            key={dayKey}
                            meetings={meetingsByDay[index]}
                            hourRange={hourRange}
                            width={columnWidth}
                            isNoClassDate={term.noClassDates.includes(dayKey)}
                            clock={dayKey === todayKey ? clock : undefined}
                            onMeetingPress={onMeetingPress}
                        />
                    ))}
                </View>
            </SwipeArea>
        </Card>
    );
}

WeekView.propTypes = {
    term: termPropType.isRequired,
    clock: clockPropType.isRequired,
    dateKey: PropTypes.string.isRequired,
    onDateChange: PropTypes.func.isRequired,
    onDayPress: PropTypes.func.isRequired,
    onMeetingPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    card: { padding: 0 },
    columns: { flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH, paddingRight: spacing.xs },
    grid: { marginTop: spacing.sm },
});
