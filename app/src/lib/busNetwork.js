import { getDistanceM, toCoordinates } from './geometry';

const MAX_NEARBY_STOP_COUNT = 2;
const MAX_NEARBY_DISTANCE_M = 800;

export function listBusRoutesAtStop(network, stopId) {
    return network.busRoutes.filter(busRoute => busRoute.stopIds.includes(stopId));
}

/** Returns each stop of `busRoutes` once, in route order. */
export function listBusRouteStops(network, busRoutes) {
    const stopsById = new Map(network.stops.map(stop => [stop.id, stop]));
    const stopIds = new Set(busRoutes.flatMap(busRoute => busRoute.stopIds));
    return [...stopIds].flatMap(stopId => stopsById.get(stopId) ?? []);
}

export function listBusRoutePaths(busRoute) {
    return [busRoute.path, ...busRoute.branchPaths];
}

/** Returns `{ stop, distanceM }` for the stops nearest to `coordinates`. */
export function findNearbyStops(stops, coordinates) {
    return stops
        .map(stop => ({ stop, distanceM: getDistanceM(coordinates, toCoordinates(stop)) }))
        .filter(({ distanceM }) => distanceM <= MAX_NEARBY_DISTANCE_M)
        .sort((a, b) => a.distanceM - b.distanceM)
        .slice(0, MAX_NEARBY_STOP_COUNT);
}
