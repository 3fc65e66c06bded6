import { fetchWalkingRoute } from '../api/walkingRouteQueries';
import { MINUTE_MS } from '../lib/dateTime';
import { isFixUsable } from '../lib/locationFixes';
import { toBuildingEndpoint } from '../lib/routeEndpoints';
import { getWalkingMinutes } from '../lib/walkingTime';
import { useApiClient } from './useApiClient';
import { useLocationPermission } from './useLocationPermission';
import { useMapPreferences } from './useMapPreferences';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

/**
 * Returns `{ minutes, distanceM }` for the walk from the device to `building`, or null when there
 * is no building, location permission or route. Never prompts for the permission.
 */
export function useWalkingEstimate(building) {
    const apiClient = useApiClient();
    const { location } = useServices();
    const { isGranted } = useLocationPermission();
    const { isStepFree } = useMapPreferences();
    const isEnabled = isGranted && Boolean(building);

    const { data, isSuccess } = useScreenQuery({
        queryKey: ['walkingEstimate', building?.id, isStepFree],
        queryFn: async ({ signal }) => {
            const start = await location.getCurrentFix();
            if (!isFixUsable(start)) {
                return null;
            }
            const request = { start, destination: toBuildingEndpoint(building), isStepFree };
            const walkingRoute = await fetchWalkingRoute(apiClient, request, signal);
            return { minutes: getWalkingMinutes(walkingRoute), distanceM: walkingRoute.distanceM };
        },
        enabled: isEnabled,
        refetchInterval: 2 * MINUTE_MS,
        gcTime: 2 * MINUTE_MS,
    });
    return isEnabled && isSuccess ? data : null;
}
