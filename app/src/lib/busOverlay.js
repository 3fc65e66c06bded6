import { listBusRoutePaths, listBusRouteStops } from './busNetwork';
import { toCoordinates } from './geometry';

const LINE_COUNT_PER_DIRECTION = 2;
const LINE_SPACING_DP = 5;

/** Shifts each route to the right of its direction, so that routes can share a street. */
function getLineOffsetDp(routeIndex, routeCount) {
    return routeCount > 1 ? ((routeIndex % LINE_COUNT_PER_DIRECTION) + 0.5) * LINE_SPACING_DP : 0;
}

/** Returns the `lines` and `points` of a map overlay. A stop takes its first route's color. */
export function buildBusRouteShapes(network, busRoutes, selectedStopId) {
    return {
        lines: busRoutes.flatMap((busRoute, routeIndex) =>
            listBusRoutePaths(busRoute).map((coordinates, index) => ({
                id: `${busRoute.id}/${index}`,
                coordinates,
                color: busRoute.color,
                offsetDp: getLineOffsetDp(routeIndex, busRoutes.length),
            })),
        ),
        points: listBusRouteStops(network, busRoutes).map(stop => ({
            id: stop.id,
            coordinates: toCoordinates(stop),
            color: busRoutes.find(busRoute => busRoute.stopIds.includes(stop.id)).color,
            isSelected: stop.id === selectedStopId,
        })),
    };
}
