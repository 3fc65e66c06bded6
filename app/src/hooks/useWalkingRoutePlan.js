import { useState } from 'react';

import { buildWalkingRouteQuery } from '../api/walkingRouteQueries';
import { USER_LOCATION_ENDPOINT } from '../lib/routeEndpoints';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';
import { useWalkingRouteOrigin } from './useWalkingRouteOrigin';

/**
 * Holds the two ends of a walk, at first the user's location and `target`, and the route between
 * them. No route is requested while `isPaused`.
 */
export function useWalkingRoutePlan({ target, userLocation, isStepFree, isPaused }) {
    const origin = useWalkingRouteOrigin(userLocation);
    const [chosenEndpoints, setChosenEndpoints] = useState({});
    const { start = USER_LOCATION_ENDPOINT, destination = target } = chosenEndpoints;

    const addCoordinates = endpoint =>
        endpoint?.isUserLocation ? { ...endpoint, coordinates: origin.coordinates } : endpoint;
    const request = {
        start: addCoordinates(start),
        destination: addCoordinates(destination),
        isStepFree,
    };
    const hasCoordinates = Boolean(request.start.coordinates && request.destination?.coordinates);
    const hasSameEndpoints =
        hasCoordinates &&
        String(request.start.coordinates) === String(request.destination.coordinates);
    const canRequest = hasCoordinates && !hasSameEndpoints && !isPaused;
    const query = useScreenQuery(
        buildWalkingRouteQuery(useApiClient(), canRequest ? request : null),
    );

    const usesLocation = start.isUserLocation || destination?.isUserLocation;
    return {
        start: request.start,
        destination: request.destination,
        query,
        hasSameEndpoints,
        isLocating: Boolean(usesLocation) && !origin.coordinates,
        locationFailure: usesLocation ? origin.failure : null,
        /** `role` is 'start' or 'destination'. */
        setEndpoint: (role, endpoint) =>
            setChosenEndpoints({ ...chosenEndpoints, [role]: endpoint }),
        swapEndpoints: () => setChosenEndpoints({ start: destination, destination: start }),
    };
}
