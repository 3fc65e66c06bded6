import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useIsLargeText } from '../../components/useIsLargeText';
import { isMeetingInProgress } from '../../lib/classMeetings';
import {
    describeMeeting,
    formatClassLocation,
    formatClassTime,
    formatClassTimeRange,
    formatCourseSection,
} from '../../lib/classSessionText';
import { MINUTE_MS } from '../../lib/dateTime';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { CourseBar } from './CourseBar';
import { getCourseColors } from './courseColors';
import { meetingPropType } from './propTypes';

export function MeetingCard({ meeting, currentTime, onPress }) {
    const { colors } = useAppTheme();
    const isLargeText = useIsLargeText();
    const { classSession, isCancelled } = meeting;
    const courseColor = getCourseColors(colors, meeting).text;
    const isInProgress = isMeetingInProgress(meeting, currentTime);
    const remainingMinutes = Math.ceil((meeting.endTime - currentTime) / MINUTE_MS);

    return (
        <Card
            aria-label={`${isInProgress ? 'Now, ' : ''}${describeMeeting(meeting)}`}
            onPress={onPress}
            style={[styles.card, isInProgress && { borderColor: colors.accent }]}
        >
            {!isLargeText && (
                <View style={styles.times}>
                    <AppText variant="bodyStrong">{formatClassTime(classSession.start)}</AppText>
                    <AppText variant="secondary">{formatClassTime(classSession.end)}</AppText>
                </View>
            )}
            <CourseBar color={courseColor} />
            <View style={styles.details}>
                {isLargeText && (
                    <AppText variant="bodyStrong">{formatClassTimeRange(classSession)}</AppText>
                )}
                <AppText variant="cardTitle" style={isCancelled && styles.cancelled}>
                    {classSession.title}
                </AppText>
                <AppText variant="secondaryStrong" color={courseColor}>
                    {formatCourseSection(classSession)}
                </AppText>
                <View style={styles.location}>
                    <Icon name="location-outline" size={14} color="textSecondary" />
                    <AppText variant="secondary" style={styles.locationText}>
                        {formatClassLocation(classSession)}
                    </AppText>
                </View>
                {isInProgress && (
                    <Badge tone="accent" label={`Now · ${remainingMinutes} min left`} />
                )}
                {isCancelled && <Badge tone="error" label="Cancelled" />}
            </View>
        </Card>
    );
}

MeetingCard.propTypes = {
    meeting: meetingPropType.isRequired,
    currentTime: PropTypes.number.isRequired,
    onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md },
    times: { minWidth: 68, alignItems: 'flex-end', gap: 2 },
    details: { flex: 1, gap: spacing.xs },
    cancelled: { textDecorationLine: 'line-through' },
    location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    locationText: { flex: 1 },
});
