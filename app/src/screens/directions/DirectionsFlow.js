import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDirectionsMap } from '../../hooks/useDirectionsMap';
import { useGuidance } from '../../hooks/useGuidance';
import { useMapSelection } from '../../hooks/useMapSelection';
import { useStepFreeChoice } from '../../hooks/useStepFreeChoice';
import { useUserLocation } from '../../hooks/useUserLocation';
import { useWalkingRoutePlan } from '../../hooks/useWalkingRoutePlan';
import { useWalkingRouteTarget } from '../../hooks/useWalkingRouteTarget';
import { getDisplayedCoordinates } from '../../lib/routeOverlay';
import { CampusMapView } from '../map/CampusMapView';
import { DetailSheet } from '../map/DetailSheet';
import { MapBackButton } from '../map/MapBackButton';
import { MissingDetail } from '../map/MissingDetail';
import { EndpointPicker } from './EndpointPicker';
import { GuidanceView } from './GuidanceView';
import { RoutePreview } from './RoutePreview';

/** One map under the route preview, then under turn-by-turn guidance. */
export function DirectionsFlow({ buildingId, parkingLotId }) {
    const navigation = useNavigation();
    const { endpoint: target, query: targetQuery } = useWalkingRouteTarget({
        buildingId,
        parkingLotId,
    });
    const stepFreeChoice = useStepFreeChoice();
    const guidanceState = useGuidance(stepFreeChoice.isStepFree);
    const { guidance } = guidanceState;
    const userLocation = useUserLocation({ onFix: guidanceState.handleFix });
    const plan = useWalkingRoutePlan({
        target,
        userLocation,
        isStepFree: stepFreeChoice.isStepFree,
        isPaused: guidance !== null,
    });
    const { campusId, selectedItem, visibleParkingLots } = useMapSelection(
        plan.destination?.campusId ? plan.destination : { buildingId, parkingLotId },
    );
    const map = useDirectionsMap({
        destinationCoordinates: plan.destination?.coordinates,
        walkingRoute: plan.query.data,
        guidance,
    });
    const [editedRole, setEditedRole] = useState(null);
    const [headerHeight, setHeaderHeight] = useState(0);
    const [sheetHeight, setSheetHeight] = useState(0);
    const layoutProps = {
        onHeaderHeightChange: setHeaderHeight,
        onSheetHeightChange: setSheetHeight,
    };

    // Going back during guidance returns to the preview.
    usePreventRemove(guidanceState.isActive, guidanceState.end);

    // Without a location, the end that needs it has to be replaced by a building.
    const locationRole = plan.start.isUserLocation ? 'start' : 'destination';
    const pickerRole = editedRole ?? (plan.locationFailure ? locationRole : null);
    const isPicking = Boolean(target && pickerRole && !guidance);

    function startGuidance() {
        map.resumeFollowing();
        guidanceState.start(plan.query.data, plan.destination);
    }

    return (
        <View style={styles.fill}>
            <View aria-hidden={isPicking} style={styles.fill}>
                <CampusMapView
                    campusId={campusId}
                    camera={map.camera}
                    insets={{ top: headerHeight, bottom: sheetHeight }}
                    overlay={map.overlay}
                    userFix={
                        guidance
                            ? { coordinates: getDisplayedCoordinates(guidance) }
                            : userLocation.fix
                    }
                    parkingLots={visibleParkingLots}
                    selectedId={selectedItem?.id}
                    onGesture={map.holdCamera}
                />
                {!target && (
                    <>
                        <MapBackButton />
                        <DetailSheet aria-label="Route" onHeightChange={setSheetHeight}>
                            <MissingDetail query={targetQuery} subject="destination" />
                        </DetailSheet>
                    </>
                )}
                {target && !guidance && !isPicking && (
                    <RoutePreview
                        plan={plan}
                        stepFreeChoice={stepFreeChoice}
                        canStart={userLocation.fix !== null && !plan.destination.isUserLocation}
                        focusedStep={map.focusedStep}
                        onStepPress={map.toggleStep}
                        onEditEndpoint={setEditedRole}
                        onStart={startGuidance}
                        {...layoutProps}
                    />
                )}
                {target && guidance && (
                    <GuidanceView
                        guidanceState={guidanceState}
                        destination={plan.destination}
                        stepFreeChoice={stepFreeChoice}
                        map={map}
                        sheetHeight={sheetHeight}
                        {...layoutProps}
                    />
                )}
            </View>
            {isPicking && (
                <EndpointPicker
                    endpointRole={pickerRole}
                    campusId={campusId}
                    locationFailure={plan.locationFailure}
                    onRetryLocation={userLocation.retry}
                    onSelect={endpoint => {
                        plan.setEndpoint(pickerRole, endpoint);
                        setEditedRole(null);
                    }}
                    onClose={() =>
                        plan.locationFailure ? navigation.goBack() : setEditedRole(null)
                    }
                />
            )}
        </View>
    );
}

DirectionsFlow.propTypes = {
    buildingId: PropTypes.string,
    parkingLotId: PropTypes.string,
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
