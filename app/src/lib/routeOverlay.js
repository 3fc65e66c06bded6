import { getBearingAtOffset, getCoordinatesAtOffset, splitLine } from './measuredLine';

const FOLLOW_ZOOM = 17;
const BEARING_SPAN_M = 16;

// Within this distance the user is drawn on the route, which hides GPS noise.
const SNAP_DISTANCE_M = 10;

export function getDisplayedCoordinates({ line, progressM, coordinates, distanceFromRouteM }) {
    return distanceFromRouteM <= SNAP_DISTANCE_M
        ? getCoordinatesAtOffset(line, progressM)
        : coordinates;
}

/** Returns a camera on the user that faces along the route. */
export function buildFollowCamera(guidance) {
    return {
        center: getDisplayedCoordinates(guidance),
        zoom: FOLLOW_ZOOM,
        bearing: getBearingAtOffset(guidance.line, guidance.progressM, BEARING_SPAN_M),
        isFollowing: true,
    };
}

export function buildPreviewOverlay({ line }, stepCoordinates, mapColors) {
    const buildPoint = (coordinates, isSelected) => ({
        coordinates,
        color: mapColors.route,
        isSelected,
    });
    return {
        lines: [{ id: 'remaining', coordinates: line, color: mapColors.route }],
        points: [
            buildPoint(line[0], false),
            buildPoint(line.at(-1), false),
            ...(stepCoordinates ? [buildPoint(stepCoordinates, true)] : []),
        ],
    };
}

export function buildGuidanceOverlay({ line, progressM }, mapColors) {
    const { before, after } = splitLine(line, progressM);
    return {
        lines: [
            { id: 'traveled', coordinates: before, color: mapColors.routeTraveled },
            { id: 'remaining', coordinates: after, color: mapColors.route },
        ],
        points: [{ coordinates: after.at(-1), color: mapColors.route }],
    };
}
