import PropTypes from 'prop-types';

import { useVehicles } from '../../hooks/useLiveBuses';
import { BUS_POLL_INTERVAL_MS, isPositionStale } from '../../lib/busStatus';
import { findById } from '../../lib/findById';
import { toCoordinates } from '../../lib/geometry';
import { AnimatedMarker } from '../map/AnimatedMarker';
import { busRoutePropType } from './busPropTypes';
import { VehicleIcon } from './VehicleIcon';

/** Polls for the vehicles itself, so that a poll does not render the map around it. */
export function VehicleMarkers({ Marker, busRoutes }) {
    const onlyRouteId = busRoutes.length === 1 ? busRoutes[0].id : undefined;
    const { vehicles = [], currentTime } = useVehicles(busRoutes, onlyRouteId);

    return vehicles.map(vehicle => (
        <AnimatedMarker
            key={vehicle.id}
            Marker={Marker}
            coordinates={toCoordinates(vehicle)}
            durationMs={BUS_POLL_INTERVAL_MS}
        >
            <VehicleIcon
                busRoute={findById(busRoutes, vehicle.routeId)}
                heading={vehicle.heading}
                isStale={isPositionStale(vehicle.updatedAt, currentTime)}
                hasLabel={!onlyRouteId}
            />
        </AnimatedMarker>
    ));
}

VehicleMarkers.propTypes = {
    Marker: PropTypes.elementType.isRequired,
    busRoutes: PropTypes.arrayOf(busRoutePropType).isRequired,
};
