import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { useBottomInset } from '../../components/useBottomInset';
import { getGuidanceProgress } from '../../lib/guidance';
import { spacing } from '../../theme/tokens';
import { DetailSheet } from '../map/DetailSheet';
import { endpointPropType, guidancePropType, stepFreeChoicePropType } from './directionsPropTypes';
import { RouteStepList } from './RouteStepList';
import { RouteSummary } from './RouteSummary';
import { StepFreeChip } from './StepFreeChip';

const HANDLE_HEIGHT = 24;
const ESTIMATED_SUMMARY_HEIGHT = 124;

/** Collapses to the trip's summary, and expands to the steps that are left. */
export function GuidanceSheet({ guidance, destination, stepFreeChoice, onEnd, onHeightChange }) {
    const paddingBottom = useBottomInset();
    const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_SUMMARY_HEIGHT + paddingBottom);
    const snapPoints = useMemo(() => [HANDLE_HEIGHT + summaryHeight + spacing.md], [summaryHeight]);
    const { walkingRoute } = guidance;
    const { nextIndex, remainingM } = getGuidanceProgress(guidance);

    return (
        <DetailSheet snapPoints={snapPoints} aria-label="Trip" onHeightChange={onHeightChange}>
            <View
                onLayout={event => setSummaryHeight(event.nativeEvent.layout.height)}
                style={[styles.summary, { paddingBottom }]}
            >
                <RouteSummary
                    walkingRoute={walkingRoute}
                    remainingM={remainingM}
                    campusId={destination.campusId}
                >
                    <Button variant="danger" label="End" style={styles.endButton} onPress={onEnd} />
                </RouteSummary>
                <Divider />
                <View style={styles.destinationRow}>
                    <Icon name="flag" color="accentText" />
                    <AppText variant="rowTitle" numberOfLines={2} style={styles.destinationName}>
                        {destination.name}
                    </AppText>
                    <StepFreeChip choice={stepFreeChoice} />
                </View>
            </View>
            <RouteStepList steps={walkingRoute.steps.slice(nextIndex)} />
        </DetailSheet>
    );
}

GuidanceSheet.propTypes = {
    guidance: guidancePropType.isRequired,
    destination: endpointPropType.isRequired,
    stepFreeChoice: stepFreeChoicePropType.isRequired,
    onEnd: PropTypes.func.isRequired,
    onHeightChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    summary: { gap: spacing.md },
    endButton: { minWidth: 76 },
    destinationRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    destinationName: { flex: 1 },
});
