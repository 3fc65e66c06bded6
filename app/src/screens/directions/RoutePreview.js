import PropTypes from 'prop-types';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { spacing } from '../../theme/tokens';
import { DetailSheet } from '../map/DetailSheet';
import { MapHeader } from '../map/MapHeader';
import { planPropType, stepFreeChoicePropType, stepPropType } from './directionsPropTypes';
import { EndpointCard } from './EndpointCard';
import { MissingRoute } from './MissingRoute';
import { RouteStepList } from './RouteStepList';
import { RouteSummary } from './RouteSummary';
import { StepFreeChip } from './StepFreeChip';
import { StepFreeWarning } from './StepFreeWarning';

const SNAP_POINTS = ['40%'];

export function RoutePreview({
    plan,
    stepFreeChoice,
    canStart,
    focusedStep,
    onStepPress,
    onEditEndpoint,
    onStart,
    onHeaderHeightChange,
    onSheetHeightChange,
}) {
    const sheetRef = useRef(null);
    const walkingRoute = plan.query.data;

    function showStep(step) {
        onStepPress(step);
        sheetRef.current?.collapse();
    }

    return (
        <>
            <MapHeader onHeightChange={onHeaderHeightChange}>
                <View style={styles.headerRow}>
                    <BackButton isFloating />
                    <EndpointCard
                        start={plan.start}
                        destination={plan.destination}
                        onEdit={onEditEndpoint}
                        onSwap={plan.swapEndpoints}
                    />
                </View>
            </MapHeader>
            <DetailSheet
                ref={sheetRef}
                snapPoints={SNAP_POINTS}
                aria-label="Route"
                onHeightChange={onSheetHeightChange}
            >
                {walkingRoute ? (
                    <>
                        <RouteSummary
                            walkingRoute={walkingRoute}
                            campusId={plan.destination.campusId}
                        >
                            <StepFreeChip choice={stepFreeChoice} />
                        </RouteSummary>
                        {stepFreeChoice.isStepFree && (
                            <StepFreeWarning walkingRoute={walkingRoute} />
                        )}
                        {canStart ? (
                            <Button label="Start" icon="navigate" onPress={onStart} />
                        ) : (
                            <Notice
                                tone="guidance"
                                icon="list"
                                message="Tap a step to see it on the map."
                            />
                        )}
                        <QueryStatusBar query={plan.query} />
                        <RouteStepList
                            steps={walkingRoute.steps}
                            focusedStep={focusedStep}
                            onStepPress={showStep}
                        />
                    </>
                ) : (
                    <MissingRoute
                        plan={plan}
                        onAcceptStairs={stepFreeChoice.acceptStairs}
                        onEditEndpoint={onEditEndpoint}
                    />
                )}
            </DetailSheet>
        </>
    );
}

RoutePreview.propTypes = {
    plan: planPropType.isRequired,
    stepFreeChoice: stepFreeChoicePropType.isRequired,
    canStart: PropTypes.bool.isRequired,
    focusedStep: stepPropType,
    onStepPress: PropTypes.func.isRequired,
    onEditEndpoint: PropTypes.func.isRequired,
    onStart: PropTypes.func.isRequired,
    onHeaderHeightChange: PropTypes.func.isRequired,
    onSheetHeightChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    headerRow: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: spacing.sm,
        pointerEvents: 'box-none',
    },
});
