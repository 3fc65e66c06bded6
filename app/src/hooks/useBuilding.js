import { useMemo } from 'react';
import { buildBuildingQuery } from '../api/mapQueries';
import { findBuilding } from '../lib/buildingIds';
import { useApiClient } from './useApiClient';
import { useBuildings } from './useBuildings';
import { useScreenQuery } from './useScreenQuery';

/** Until the detail has loaded, `data` is the building from the list, with no `nearestStops`. */
export function useBuilding(buildingId) {
    const query = useScreenQuery(buildBuildingQuery(useApiClient(), buildingId));
    const { data: buildings } = useBuildings();
    const listedBuilding = useMemo(() => {
        const building = findBuilding(buildings ?? [], buildingId);
        return building && { ...building, nearestStops: [] };
    }, [buildings, buildingId]);
    return { ...query, data: query.data ?? listedBuilding };
}
