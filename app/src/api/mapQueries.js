import { queryOptions, skipToken } from '@tanstack/react-query';
import { HOUR_MS } from '../lib/dateTime';
import { apiPath } from './apiPath';
import { zBuildingDetail, zBuildingList, zCampusMap, zParkingLotList } from './generated/schemas';

export function buildCampusLayerQuery(apiClient, campusId) {
    return queryOptions({
        queryKey: ['campusLayer', campusId],
        queryFn: campusId
            ? ({ signal }) =>
                  apiClient.get(apiPath`/campuses/${campusId}/map`, { schema: zCampusMap, signal })
            : skipToken,
        // The layer is large and changes only with an import.
        staleTime: HOUR_MS,
        refetchOnWindowFocus: true,
        refetchOnReconnect: true,
        meta: { persistence: 'file' },
    });
}

export function buildBuildingsQuery(apiClient) {
    return queryOptions({
        queryKey: ['buildings'],
        queryFn: ({ signal }) => apiClient.get('/buildings', { schema: zBuildingList, signal }),
        meta: { persistence: 'storage' },
    });
}

export function buildBuildingQuery(apiClient, buildingId) {
    return queryOptions({
        queryKey: ['building', buildingId],
        queryFn: buildingId
            ? ({ signal }) =>
                  apiClient.get(apiPath`/buildings/${buildingId}`, {
                      schema: zBuildingDetail,
                      signal,
                  })
            : skipToken,
        meta: { persistence: 'storage' },
    });
}

export function buildParkingLotsQuery(apiClient) {
    return queryOptions({
        queryKey: ['parkingLots'],
        queryFn: ({ signal }) =>
            apiClient.get('/parking-lots', { schema: zParkingLotList, signal }),
        meta: { persistence: 'storage' },
    });
}
