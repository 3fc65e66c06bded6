import { getDistanceM, toCoordinates } from './geometry';

const MAX_NEARBY_STOP_COUNT = 2;
const MAX_NEARBY_DISTANCE_M = 800;
const LINE_COUNT_PER_DIRECTION = 2;
const LINE_SPACING_DP = 5;

export function findById(items, id) {
    return items?.find(item => item.id === id);
}

export function listStopRoutes(network, stopId) {
    return network.busRoutes.filter(busRoute => busRoute.stopIds.includes(stopId));
}

/** Returns each stop of `busRoutes` once, in route order. */
export function listRouteStops(network, busRoutes) {
    const stopsById = new Map(network.stops.map(stop => [stop.id, stop]));
    const stopIds = new Set(busRoutes.flatMap(busRoute => busRoute.stopIds));
    return [...stopIds].flatMap(stopId => stopsById.get(stopId) ?? []);
}

export function listRoutePaths(busRoute) {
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

/** Shifts each route to the right of its direction, so that routes can share a street. */
function getLineOffsetDp(routeIndex, routeCount) {
    return routeCount > 1 ? ((routeIndex % LINE_COUNT_PER_DIRECTION) + 0.5) * LINE_SPACING_DP : 0;
}

/** Returns the `lines` and `points` of a map overlay. A stop takes its first route's color. */
export function buildRouteShapes(network, busRoutes, selectedStopId) {
    return {
        lines: busRoutes.flatMap((busRoute, routeIndex) =>
            listRoutePaths(busRoute).map((coordinates, index) => ({
                id: `${busRoute.id}/${index}`,
                coordinates,
                color: busRoute.color,
                offsetDp: getLineOffsetDp(routeIndex, busRoutes.length),
            })),
        ),
        points: listRouteStops(network, busRoutes).map(stop => ({
            id: stop.id,
            coordinates: toCoordinates(stop),
            color: busRoutes.find(busRoute => busRoute.stopIds.includes(stop.id)).color,
            isSelected: stop.id === selectedStopId,
        })),
    };
}

/** Returns a function that maps `[lng, lat]` to `[x, y]`, centering `coordinates` in a square. */
export function createSquareProjection(coordinates, size, padding) {
    const [[west, east], [south, north]] = [0, 1].map(axis => {
        const values = coordinates.map(point => point[axis]);
        return [Math.min(...values), Math.max(...values)];
    });
    const longitudeScale = Math.cos((north * Math.PI) / 180);
    const scale = (size - 2 * padding) / Math.max((east - west) * longitudeScale, north - south);
    return ([lng, lat]) => [
        size / 2 + (lng - (west + east) / 2) * longitudeScale * scale,
        size / 2 - (lat - (south + north) / 2) * scale,
    ];
}
