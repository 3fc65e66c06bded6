import { useMemo } from 'react';

import { findById } from '../lib/findById';
import { toBuildingEndpoint, toParkingLotEndpoint } from '../lib/routeEndpoints';
import { useBuilding } from './useBuilding';
import { useParkingLots } from './useParkingLots';

/** Resolves a building or parking lot id to a route endpoint; `query` is the one that loads it. */
export function useWalkingRouteTarget({ buildingId, parkingLotId }) {
    const buildingQuery = useBuilding(buildingId);
    const parkingLotsQuery = useParkingLots();
    const building = buildingQuery.data;
    const parkingLot = findById(parkingLotsQuery.data, parkingLotId);

    const endpoint = useMemo(
        () =>
            building
                ? toBuildingEndpoint(building)
                : parkingLot && toParkingLotEndpoint(parkingLot),
        [building, parkingLot],
    );
    return { endpoint, query: buildingId ? buildingQuery : parkingLotsQuery };
}
