import { useEffect, useEffectEvent, useState } from 'react';
import { fetchWalkingRoute } from '../api/walkingRouteQueries';
import { useApiClient } from './useApiClient';

const OFF_ROUTE_DURATION_MS = 10_000;
const RETRY_INTERVAL_MS = 5000;

/**
 * Requests a new route for `trip` when the user has been off the route for OFF_ROUTE_DURATION_MS,
 * or at once when `isStepFree` changes, and retries until one arrives or the cause is gone.
 * Returns 'idle', 'loading', 'failed' or 'noStepFreeRoute'.
 */
export function useRecalculation({ guidance, trip, isStepFree, onRoute }) {
    const apiClient = useApiClient();
    const [status, setStatus] = useState('idle');
    const isOffRoute = Boolean(guidance?.offRouteCoordinates);
    const hasChoiceChanged = guidance !== null && trip.isStepFree !== isStepFree;

    const fetchRoute = useEffectEvent(signal => {
        const start = { coordinates: guidance.offRouteCoordinates ?? guidance.coordinates };
        const request = { start, destination: trip.destination, isStepFree };
        return fetchWalkingRoute(apiClient, request, signal);
    });
    const notifyRoute = useEffectEvent(walkingRoute => onRoute(walkingRoute));

    useEffect(() => {
        if (!isOffRoute && !hasChoiceChanged) {
            return undefined;
        }
        const controller = new AbortController();
        let timeoutId;

        async function recalculate() {
            // A failure stays on screen during its retries.
            setStatus(current => (current === 'idle' ? 'loading' : current));
            try {
                const walkingRoute = await fetchRoute(controller.signal);
                if (!controller.signal.aborted) {
                    notifyRoute(walkingRoute);
                }
            } catch (error) {
                if (!controller.signal.aborted) {
                    setStatus(
                        error.code === 'step_free_route_not_found' ? 'noStepFreeRoute' : 'failed',
                    );
                    timeoutId = setTimeout(recalculate, RETRY_INTERVAL_MS);
                }
            }
        }

        timeoutId = setTimeout(recalculate, hasChoiceChanged ? 0 : OFF_ROUTE_DURATION_MS);
        return () => {
            clearTimeout(timeoutId);
            controller.abort();
            setStatus('idle');
        };
    }, [isOffRoute, hasChoiceChanged, trip]);

    return status;
}
