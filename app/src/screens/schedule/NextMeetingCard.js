import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useBuildings } from '../../hooks/useBuildings';
import { useWalkingEstimate } from '../../hooks/useWalkingEstimate';
import { canGetDirections } from '../../lib/classMeetings';
import {
    formatClassLocation,
    formatClassTimeRange,
    formatLeaveBy,
    formatMeetingStart,
} from '../../lib/classSessionText';
import { findById } from '../../lib/findById';
import { joinDetails } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { DirectionsButton } from '../directions/DirectionsButton';
import { ClassSheet } from './ClassSheet';
import { meetingPropType } from './propTypes';

export function NextMeetingCard({ meeting, currentTime }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { classSession } = meeting;
    const { buildingId } = classSession;
    const building = findById(useBuildings().data, buildingId);
    const walkingEstimate = useWalkingEstimate(building ?? null);

    return (
        <Card style={styles.card}>
            <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
                <View style={styles.row}>
                    <AppText variant="label">
                        {joinDetails(['Next class', formatMeetingStart(meeting, currentTime)])}
                    </AppText>
                    {walkingEstimate && (
                        <AppText variant="secondaryStrong" color="accentText">
                            {formatLeaveBy(meeting, walkingEstimate.minutes, currentTime)}
                        </AppText>
                    )}
                </View>
                <AppText variant="cardTitle" style={styles.title}>
                    {classSession.title}
                </AppText>
            </Touchable>
            <View style={[styles.row, styles.footer]}>
                <View style={styles.details}>
                    <AppText variant="secondary">
                        {joinDetails([formatClassTimeRange(classSession), classSession.courseCode])}
                    </AppText>
                    <AppText variant="secondary">
                        {joinDetails([
                            formatClassLocation(classSession),
                            walkingEstimate && `${walkingEstimate.minutes} min walk`,
                        ])}
                    </AppText>
                </View>
                {canGetDirections(classSession) && (
                    <DirectionsButton
                        destination={{ buildingId }}
                        aria-label={`Directions to ${classSession.title}`}
                        style={styles.button}
                    />
                )}
            </View>
            {isSheetOpen && (
                <ClassSheet classSession={classSession} onClose={() => setIsSheetOpen(false)} />
            )}
        </Card>
    );
}

NextMeetingCard.propTypes = {
    meeting: meetingPropType.isRequired,
    currentTime: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    summary: { gap: spacing.xs },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    title: { fontSize: 20, lineHeight: 26 },
    footer: { rowGap: spacing.md },
    // The details take nearly all spare width, so the button fills a row only once it has wrapped.
    details: { flexGrow: 100, flexShrink: 1, flexBasis: 150 },
    button: { flexGrow: 1 },
});
