import { queryOptions } from '@tanstack/react-query';

import { BUS_POLL_INTERVAL_MS } from '../lib/busStatus';
import { apiPath } from './apiPath';
import { zArrivalList, zBusRouteList, zBusStopList, zVehicleList } from './generated/schemas';

const BUS_NETWORK_STALE_TIME_MS = 10 * 60_000;
const LIVE_DATA_GC_TIME_MS = 60_000;

/** The routes and stops of all campuses, as one value so that they always refer to each other. */
export function buildBusNetworkQuery(apiClient) {
    return queryOptions({
        queryKey: ['busNetwork'],
        async queryFn({ signal }) {
            const [busRoutes, stops] = await Promise.all([
                apiClient.get('/routes', { schema: zBusRouteList, signal }),
                apiClient.get('/stops', { schema: zBusStopList, signal }),
            ]);
            return { busRoutes, stops };
        },
        staleTime: BUS_NETWORK_STALE_TIME_MS,
        meta: { persistence: 'storage' },
    });
}

function buildLiveQuery(apiClient, path, schema, params = {}) {
    return queryOptions({
        queryKey: ['liveBuses', path, params],
        queryFn: ({ signal }) => apiClient.get(path, { params, schema, signal }),
        refetchInterval: BUS_POLL_INTERVAL_MS,
        staleTime: BUS_POLL_INTERVAL_MS / 2,
        gcTime: LIVE_DATA_GC_TIME_MS,
    });
}

/** The vehicles of `busRouteId`, or of the whole campus without one. */
export function buildVehiclesQuery(apiClient, { campusId, busRouteId }) {
    return busRouteId
        ? buildLiveQuery(apiClient, apiPath`/routes/${busRouteId}/vehicles`, zVehicleList)
        : buildLiveQuery(apiClient, '/vehicles', zVehicleList, { campusId });
}

export function buildBusRouteArrivalsQuery(apiClient, busRouteId) {
    return buildLiveQuery(apiClient, apiPath`/routes/${busRouteId}/arrivals`, zArrivalList);
}

export function buildStopArrivalsQuery(apiClient, stopId, busRouteId) {
    const params = { routeId: busRouteId };
    return buildLiveQuery(apiClient, apiPath`/stops/${stopId}/arrivals`, zArrivalList, params);
}
