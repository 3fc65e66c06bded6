import { bbox } from '@turf/bbox';

// A viewport is `{ center, zoom, bearing }`. Both map engines use Web Mercator with 512 dp tiles.
const TILE_SIZE = 512;
const EARTH_CIRCUMFERENCE_M = 40_075_017;
const FIT_MARGIN = 40;
const MAX_FIT_ZOOM = 17.5;
const MIN_FIT_SIZE = 40;
const CLOSE_UP_ZOOM = 16.1;

export const MIN_ZOOM = 9;
export const MAX_ZOOM = 20;

const toRadians = degrees => (degrees * Math.PI) / 180;

function toWorldPoint([lng, lat], zoom) {
    const worldSize = TILE_SIZE * 2 ** zoom;
    return {
        x: (lng / 360) * worldSize,
        y: (-Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * worldSize,
    };
}

function fromWorldPoint({ x, y }, zoom) {
    const worldSize = TILE_SIZE * 2 ** zoom;
    const latRadians = Math.atan(Math.sinh((-y / worldSize) * 2 * Math.PI));
    return [(x / worldSize) * 360, (latRadians * 180) / Math.PI];
}

function rotatePoint({ x, y }, degrees) {
    const cosine = Math.cos(toRadians(degrees));
    const sine = Math.sin(toRadians(degrees));
    return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function buildCloseUpCamera(center) {
    return { center, zoom: CLOSE_UP_ZOOM };
}

export function getMetersPerDp(lat, zoom) {
    return (EARTH_CIRCUMFERENCE_M * Math.cos(toRadians(lat))) / (TILE_SIZE * 2 ** zoom);
}

/** Returns the screen position of `coordinates`, in dp from the center of the map. */
export function projectToScreen(coordinates, { center, zoom, bearing }) {
    const point = toWorldPoint(coordinates, zoom);
    const origin = toWorldPoint(center, zoom);
    return rotatePoint({ x: point.x - origin.x, y: point.y - origin.y }, -bearing);
}

function fitToSize(coordinates, width, height) {
    const [west, south, east, north] = bbox({ type: 'MultiPoint', coordinates });
    const topLeft = toWorldPoint([west, north], 0);
    const bottomRight = toWorldPoint([east, south], 0);
    const scale = Math.min(
        Math.max(MIN_FIT_SIZE, width - 2 * FIT_MARGIN) / (bottomRight.x - topLeft.x),
        Math.max(MIN_FIT_SIZE, height - 2 * FIT_MARGIN) / (bottomRight.y - topLeft.y),
    );
    return {
        center: [(west + east) / 2, (south + north) / 2],
        zoom: Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(scale))),
    };
}

/**
 * Returns the viewport that shows `camera` in the part of the map that `insets` leave uncovered.
 * `camera` is `{ center, zoom, bearing }` or `{ fitCoordinates }`.
 */
export function getViewport(camera, size, insets) {
    const { center, zoom } = camera.fitCoordinates
        ? fitToSize(camera.fitCoordinates, size.width, size.height - insets.top - insets.bottom)
        : camera;
    const bearing = camera.bearing ?? 0;
    const shift = rotatePoint({ x: 0, y: (insets.bottom - insets.top) / 2 }, bearing);
    const target = toWorldPoint(center, zoom);
    return {
        center: fromWorldPoint({ x: target.x + shift.x, y: target.y + shift.y }, zoom),
        zoom,
        bearing,
    };
}
