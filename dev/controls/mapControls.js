import { destination } from '@turf/destination';
import { measureLine, projectOntoSegments } from '../../app/src/lib/measuredLine';
import { getDisplayedRoute } from '../fakes/displayedRoute';

const WALK_SPEED_M_PER_S = 6;
const OFF_ROUTE_DISTANCE_M = 50;
const NO_ROUTE_MESSAGE = 'Open walking directions first.';

// Tries eight bearings, because the route may turn toward any single one.
function findOffRouteCoordinates(start, routeCoordinates) {
    const line = measureLine(routeCoordinates);
    const getRouteDistanceM = coordinates =>
        Math.min(...projectOntoSegments(line, coordinates).map(({ distanceM }) => distanceM));
    return [0, 45, 90, 135, 180, 225, 270, 315]
        .map(bearing => destination(start, OFF_ROUTE_DISTANCE_M, bearing, { units: 'meters' }))
        .map(point => point.geometry.coordinates)
        .sort((a, b) => getRouteDistanceM(b) - getRouteDistanceM(a))[0];
}

function buildLocationControl(label, run) {
    return { label, isPreviewOnly: true, run: ({ services }) => run(services.location) };
}

function buildRouteControl(label, run) {
    return buildLocationControl(label, location =>
        getDisplayedRoute() ? run(location, getDisplayedRoute()) : NO_ROUTE_MESSAGE,
    );
}

export const mapControls = [
    buildRouteControl('Walk the route', (location, routeCoordinates) =>
        location.walkAlong(routeCoordinates, WALK_SPEED_M_PER_S),
    ),
    buildRouteControl('Leave the route', (location, routeCoordinates) =>
        location.moveTo(findOffRouteCoordinates(location.getCoordinates(), routeCoordinates)),
    ),
    buildLocationControl('Deny location', location => location.setPermissionStatus('denied')),
    buildLocationControl('Allow location', location => location.setPermissionStatus('granted')),
    buildLocationControl('Lose the location signal', location => location.setHasSignal(false)),
    buildLocationControl('Reset the location', location => {
        location.setHasSignal(true);
        location.moveTo();
    }),
];
