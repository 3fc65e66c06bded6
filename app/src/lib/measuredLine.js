import { getBearing, getDistanceM, getNearestFraction, interpolateCoordinates } from './geometry';

/** Adds each vertex's offset (its distance along the line) to a list of coordinates. */
export function measureLine(coordinates) {
    const offsetsM = [0];
    for (let index = 1; index < coordinates.length; index++) {
        offsetsM.push(
            offsetsM[index - 1] + getDistanceM(coordinates[index - 1], coordinates[index]),
        );
    }
    return { coordinates, offsetsM, lengthM: offsetsM.at(-1) };
}

export function getCoordinatesAtOffset({ coordinates, offsetsM }, offsetM) {
    const endIndex = offsetsM.findIndex(vertexOffsetM => vertexOffsetM > offsetM);
    if (endIndex === -1) {
        return coordinates.at(-1);
    }
    if (endIndex === 0) {
        return coordinates[0];
    }
    const startIndex = endIndex - 1;
    const fraction = (offsetM - offsetsM[startIndex]) / (offsetsM[endIndex] - offsetsM[startIndex]);
    return interpolateCoordinates(coordinates[startIndex], coordinates[endIndex], fraction);
}

/** Returns the bearing of the chord that covers `spanM` of the line around `offsetM`. */
export function getBearingAtOffset(line, offsetM, spanM) {
    const startOffsetM = Math.max(0, Math.min(offsetM - spanM / 2, line.lengthM - spanM));
    return getBearing(
        getCoordinatesAtOffset(line, startOffsetM),
        getCoordinatesAtOffset(line, startOffsetM + spanM),
    );
}

/** Returns the nearest position to `point` on each segment, as `{ offsetM, distanceM }`. */
export function projectOntoSegments({ coordinates, offsetsM }, point) {
    return coordinates.slice(1).map((end, startIndex) => {
        const start = coordinates[startIndex];
        const fraction = getNearestFraction(point, start, end);
        const segmentLengthM = offsetsM[startIndex + 1] - offsetsM[startIndex];
        return {
            offsetM: offsetsM[startIndex] + fraction * segmentLengthM,
            distanceM: getDistanceM(point, interpolateCoordinates(start, end, fraction)),
        };
    });
}

/** Returns the coordinates before and after `offsetM`; each part has at least two points. */
export function splitLine(line, offsetM) {
    const splitPoint = getCoordinatesAtOffset(line, offsetM);
    const nextIndex = line.offsetsM.findIndex(vertexOffsetM => vertexOffsetM > offsetM);
    const splitIndex = nextIndex === -1 ? line.coordinates.length - 1 : nextIndex;
    return {
        before: [...line.coordinates.slice(0, splitIndex), splitPoint],
        after: [splitPoint, ...line.coordinates.slice(splitIndex)],
    };
}
