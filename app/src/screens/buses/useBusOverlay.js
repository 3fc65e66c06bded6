import { useMemo } from 'react';

import { buildBusRouteShapes } from '../../lib/busOverlay';
import { VehicleMarkers } from './VehicleMarkers';

/** Returns the map overlay of `busRoutes`, which must be memoized, or null if there are none. */
export function useBusOverlay({ network, busRoutes, selectedStopId, onStopPress }) {
    const shapes = useMemo(
        () =>
            busRoutes.length > 0 ? buildBusRouteShapes(network, busRoutes, selectedStopId) : null,
        [network, busRoutes, selectedStopId],
    );
    return (
        shapes && {
            ...shapes,
            onPointPress: onStopPress,
            renderMarkers: Marker => <VehicleMarkers Marker={Marker} busRoutes={busRoutes} />,
        }
    );
}
