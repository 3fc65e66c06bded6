import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { Placeholder } from '../../components/Placeholder';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useScheduleView } from '../../hooks/useScheduleView';
import { clampDateKey } from '../../lib/calendarDates';
import { hasFixedTime } from '../../lib/classMeetings';
import { formatLastUpdated } from '../../lib/classSessionText';
import { getInitialDateKey } from '../../lib/weekGrid';
import { spacing } from '../../theme/tokens';
import { ClassSessionList } from './ClassSessionList';
import { ClassSheet } from './ClassSheet';
import { DayView } from './DayView';
import { clockPropType, termPropType } from './propTypes';
import { WeekView } from './WeekView';

const VIEW_OPTIONS = [
    { value: 'day', label: 'Day' },
    { value: 'week', label: 'Week' },
];

export function TermSchedule({ term, clock, updateTime }) {
    const [view, setView] = useScheduleView(useIsLargeText() ? 'day' : 'week');
    const [selectedDateKey, setSelectedDateKey] = useState(null);
    const [selection, setSelection] = useState(null);
    const timedSessions = term.classSessions.filter(hasFixedTime);
    const untimedSessions = term.classSessions.filter(session => !hasFixedTime(session));
    const lastUpdated = (
        <AppText variant="secondary" style={styles.lastUpdated}>
            {formatLastUpdated(updateTime, clock.currentTime, clock.timeZone)}
        </AppText>
    );

    if (term.classSessions.length === 0) {
        return (
            <Placeholder
                icon="calendar-clear-outline"
                title={`No classes in ${term.name}`}
                hint="Classes appear here after you register for them."
            >
                {lastUpdated}
            </Placeholder>
        );
    }

    const viewProps = {
        term,
        clock,
        dateKey: selectedDateKey ?? getInitialDateKey(term, clock.todayKey),
        onDateChange: dateKey => setSelectedDateKey(clampDateKey(dateKey, term)),
        onMeetingPress: setSelection,
    };
    const openClassSession = classSession => setSelection({ classSession });

    function openDay(dateKey) {
        viewProps.onDateChange(dateKey);
        setView('day');
    }

    return (
        <>
            <View style={styles.toolbar}>
                <ChipRow
                    aria-label="View"
                    options={VIEW_OPTIONS}
                    value={view}
                    onChange={setView}
                    isInset={false}
                />
                {lastUpdated}
            </View>
            {view === 'day' ? (
                <DayView {...viewProps} />
            ) : (
                <WeekView {...viewProps} onDayPress={openDay} />
            )}
            <ClassSessionList
                title="No fixed time"
                classSessions={untimedSessions}
                onPress={openClassSession}
            />
            <ClassSessionList
                title="Weekly classes"
                classSessions={timedSessions}
                onPress={openClassSession}
            />
            {selection && (
                <ClassSheet
                    classSession={selection.classSession}
                    cancelledDateKey={selection.isCancelled ? selection.dateKey : undefined}
                    onClose={() => setSelection(null)}
                />
            )}
        </>
    );
}

TermSchedule.propTypes = {
    term: termPropType.isRequired,
    clock: clockPropType.isRequired,
    updateTime: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    lastUpdated: { flexShrink: 1 },
});
