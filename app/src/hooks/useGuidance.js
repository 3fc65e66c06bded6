import { useEffect, useState } from 'react';

import { advanceGuidance, startGuidance } from '../lib/guidance';
import { useRecalculation } from './useRecalculation';

const SIGNAL_TIMEOUT_MS = 15_000;

/** Turn-by-turn state. `guidance` is null until `start`; pass each location fix to `handleFix`. */
export function useGuidance(isStepFree) {
    const [guidance, setGuidance] = useState(null);
    const [trip, setTrip] = useState(null);
    const [timedOutGuidance, setTimedOutGuidance] = useState(null);
    const isActive = guidance !== null && !guidance.hasArrived;

    function start(walkingRoute, destination) {
        setTrip({ destination, isStepFree });
        setGuidance(startGuidance(walkingRoute));
    }

    const recalculationStatus = useRecalculation({
        guidance: isActive ? guidance : null,
        trip,
        isStepFree,
        onRoute: walkingRoute => start(walkingRoute, trip.destination),
    });

    // Only an accurate fix changes `guidance`, so this times the gap since the last one.
    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setTimedOutGuidance(guidance), SIGNAL_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [guidance, isActive]);

    return {
        guidance,
        isActive,
        recalculationStatus,
        isSignalLost: isActive && timedOutGuidance === guidance,
        start,
        end: () => setGuidance(null),
        handleFix: fix => setGuidance(current => current && advanceGuidance(current, fix)),
    };
}
