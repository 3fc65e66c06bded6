import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getDistanceM, interpolateCoordinates } from '../lib/geometry';

const FRAME_INTERVAL_MS = 50;

// A longer move is a new position after a gap in the data, not a movement to animate.
const MAX_ANIMATED_DISTANCE_M = 400;

/** Returns coordinates that move to each new `[lng, lat]` at constant speed over `durationMs`. */
export function useAnimatedCoordinates([lng, lat], durationMs) {
    const isMotionReduced = useReducedMotion();
    const [coordinates, setCoordinates] = useState([lng, lat]);
    const coordinatesRef = useRef(coordinates);

    useEffect(() => {
        const start = coordinatesRef.current;
        const distanceM = getDistanceM(start, [lng, lat]);
        if (distanceM === 0) {
            return undefined;
        }
        const isAnimated =
            durationMs > 0 && !isMotionReduced && distanceM <= MAX_ANIMATED_DISTANCE_M;
        const startTime = performance.now();
        const intervalId = setInterval(() => {
            const fraction = isAnimated ? (performance.now() - startTime) / durationMs : 1;
            coordinatesRef.current =
                fraction < 1 ? interpolateCoordinates(start, [lng, lat], fraction) : [lng, lat];
            setCoordinates(coordinatesRef.current);
            if (fraction >= 1) {
                clearInterval(intervalId);
            }
        }, FRAME_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [lng, lat, durationMs, isMotionReduced]);

    return coordinates;
}
