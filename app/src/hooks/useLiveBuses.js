// Each hook here renders its component on every poll, so call it from the smallest component that
// shows its data.
import {
    buildBusRouteArrivalsQuery,
    buildStopArrivalsQuery,
    buildVehiclesQuery,
} from '../api/busQueries';
import { listUpcomingArrivals } from '../lib/busArrivals';
import { getLiveStatus } from '../lib/busStatus';
import { findById } from '../lib/findById';
import { hasLastFetchFailed } from '../lib/queryState';
import { useApiClient } from './useApiClient';
import { useCurrentTime } from './useCurrentTime';
import { useIsOnline } from './useIsOnline';
import { useScreenQuery } from './useScreenQuery';

const CLOCK_INTERVAL_MS = 5000;

function useLiveQuery(options, busRoutes) {
    const isTracked = busRoutes.some(busRoute => busRoute.hasLiveTracking);
    const query = useScreenQuery({ ...options, enabled: isTracked });
    const isOnline = useIsOnline();
    return {
        items: query.data?.filter(item => findById(busRoutes, item.routeId)),
        isTracked,
        hasPollFailed: !isOnline || hasLastFetchFailed(query),
        currentTime: useCurrentTime(CLOCK_INTERVAL_MS),
    };
}

/**
 * Returns the arguments of getLiveStatus for `busRoutes`, which are of one campus. Components
 * that show one route pass `busRouteId`; the others share the campus's poll.
 */
export function useVehicles(busRoutes, busRouteId) {
    const filter = { campusId: busRoutes[0]?.campusId, busRouteId };
    const { items, ...state } = useLiveQuery(buildVehiclesQuery(useApiClient(), filter), busRoutes);
    return { vehicles: items, ...state };
}

/** Returns the next arrival at each stop of `busRoute`. */
export function useBusRouteArrivals(busRoute) {
    const options = buildBusRouteArrivalsQuery(useApiClient(), busRoute.id);
    const { items = [], ...state } = useLiveQuery(options, [busRoute]);
    return listUpcomingArrivals(items, state);
}

/** Returns up to three `arrivals` of `busRoutes`, each with its `busRoute`, and their `status`. */
export function useStopArrivals(stopId, busRoutes, busRouteId) {
    const vehicleState = useVehicles(busRoutes, busRouteId);
    const options = buildStopArrivalsQuery(useApiClient(), stopId, busRouteId);
    const { items, ...state } = useLiveQuery(options, busRoutes);
    const arrivals = listUpcomingArrivals(items ?? [], state).map(arrival => ({
        ...arrival,
        busRoute: findById(busRoutes, arrival.routeId),
    }));
    const status = getLiveStatus({
        ...state,
        hasPollFailed: state.hasPollFailed || vehicleState.hasPollFailed,
        vehicles: items && vehicleState.vehicles,
        arrivals,
    });
    return { arrivals, status };
}
