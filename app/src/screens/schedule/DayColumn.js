import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layOutMeetings, toMinuteOfDay } from '../../lib/weekGrid';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { HOUR_HEIGHT } from './HourLines';
import { MeetingBlock } from './MeetingBlock';
import { clockPropType, hourRangePropType, meetingPropType } from './propTypes';

/** One day of the week grid. Only today's column is given a clock, and marks the current time. */
export function DayColumn({ meetings, hourRange, width, isNoClassDate, clock, onMeetingPress }) {
    const { colors } = useAppTheme();
    const getOffset = minute => (minute / 60 - hourRange.startHour) * HOUR_HEIGHT;
    const currentMinute =
        clock && toMinuteOfDay(formatInTimeZone(clock.currentTime, clock.timeZone, 'HH:mm'));
    const isCurrentTimeVisible =
        currentMinute >= hourRange.startHour * 60 && currentMinute < hourRange.endHour * 60;

    return (
        <View style={[styles.column, isNoClassDate && { backgroundColor: colors.surfaceMuted }]}>
            {isNoClassDate && (
                <AppText
                    variant="caption"
                    color="textSecondary"
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                    style={styles.noClasses}
                >
                    No classes
                </AppText>
            )}
            {layOutMeetings(meetings).map(block => (
                <MeetingBlock
                    key={block.meeting.classSession.id}
                    meeting={block.meeting}
                    frame={{
                        top: getOffset(block.startMinute),
                        height: getOffset(block.endMinute) - getOffset(block.startMinute),
                        left: (width * block.laneIndex) / block.laneCount,
                        width: width / block.laneCount,
                    }}
                    onPress={() => onMeetingPress(block.meeting)}
                />
            ))}
            {isCurrentTimeVisible && (
                <View
                    style={[
                        styles.currentTimeLine,
                        { top: getOffset(currentMinute), backgroundColor: colors.error },
                    ]}
                />
            )}
        </View>
    );
}

DayColumn.propTypes = {
    meetings: PropTypes.arrayOf(meetingPropType).isRequired,
    hourRange: hourRangePropType.isRequired,
    width: PropTypes.number.isRequired,
    isNoClassDate: PropTypes.bool.isRequired,
    clock: clockPropType,
    onMeetingPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    column: { flex: 1 },
    noClasses: { marginTop: spacing.md, fontSize: 11, textAlign: 'center' },
    currentTimeLine: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
});
