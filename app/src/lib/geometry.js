import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

// Coordinates are [lng, lat] pairs throughout, as in GeoJSON.

export function toCoordinates({ lat, lng }) {
    return [lng, lat];
}

export function getDistanceM(from, to) {
    return distance(from, to, { units: 'meters' });
}

/** Returns degrees clockwise from north, from 0 up to 360. */
export function getBearing(from, to) {
    return (bearing(from, to) + 360) % 360;
}

export function interpolateCoordinates([fromLng, fromLat], [toLng, toLat], fraction) {
    return [fromLng + (toLng - fromLng) * fraction, fromLat + (toLat - fromLat) * fraction];
}

/** Returns the fraction (0 to 1) of the segment at which it is nearest to `point`. */
export function getNearestFraction(point, start, end) {
    const lngScale = Math.cos((point[1] * Math.PI) / 180);
    const segmentX = (end[0] - start[0]) * lngScale;
    const segmentY = end[1] - start[1];
    const squaredLength = segmentX ** 2 + segmentY ** 2;
    if (squaredLength === 0) {
        return 0;
    }
    const dotProduct =
        (point[0] - start[0]) * lngScale * segmentX + (point[1] - start[1]) * segmentY;
    return Math.min(1, Math.max(0, dotProduct / squaredLength));
}
