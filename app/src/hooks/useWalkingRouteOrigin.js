import { useEffect, useState } from 'react';

import { getDistanceM } from '../lib/geometry';
import { isFixAccurate } from '../lib/locationFixes';
import { useLocationPermission } from './useLocationPermission';

// Smaller movements keep the origin, so that GPS noise does not request new routes.
const ORIGIN_UPDATE_DISTANCE_M = 25;

/**
 * Asks for the location permission, and returns the `coordinates` that a route from the user
 * starts at. Without them, `failure` is 'denied', 'unavailable', or null while still searching.
 */
export function useWalkingRouteOrigin({ fix, isUnavailable }) {
    const { isGranted, requestPermission } = useLocationPermission();
    const [hasRequested, setHasRequested] = useState(false);
    const [coordinates, setCoordinates] = useState(null);

    useEffect(() => {
        requestPermission().then(() => setHasRequested(true));
    }, [requestPermission]);

    const hasMoved = () =>
        isFixAccurate(fix) && getDistanceM(coordinates, fix.coordinates) > ORIGIN_UPDATE_DISTANCE_M;
    if (fix && (!coordinates || hasMoved())) {
        setCoordinates(fix.coordinates);
    }

    if (hasRequested && !isGranted) {
        return { coordinates: null, failure: 'denied' };
    }
    return { coordinates, failure: isUnavailable && !coordinates ? 'unavailable' : null };
}
