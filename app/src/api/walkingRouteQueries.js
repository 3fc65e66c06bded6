import { queryOptions, skipToken } from '@tanstack/react-query';
import { MINUTE_MS } from '../lib/dateTime';
import { zWalkingRoute } from './generated/schemas';

function formatPoint([lng, lat]) {
    return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function buildParams({ start, destination, isStepFree }) {
    return {
        from: formatPoint(start.coordinates),
        to: formatPoint(destination.coordinates),
        fromBuildingId: start.buildingId,
        toBuildingId: destination.buildingId,
        isStepFree: isStepFree || undefined,
    };
}

/** `request` is `{ start, destination, isStepFree }`; each end is `{ coordinates, buildingId }`. */
export function fetchWalkingRoute(apiClient, request, signal) {
    return apiClient.get('/route', { params: buildParams(request), schema: zWalkingRoute, signal });
}

// Not persisted, because the request holds the user's position.
export function buildWalkingRouteQuery(apiClient, request) {
    return queryOptions({
        queryKey: ['walkingRoute', request && buildParams(request)],
        queryFn: request
            ? ({ signal }) => fetchWalkingRoute(apiClient, request, signal)
            : skipToken,
        gcTime: 5 * MINUTE_MS,
    });
}
