import { formatSpokenDistance } from './distance';
import { getGuidanceProgress } from './guidance';

const DEPARTURE_DISTANCE_M = 10;
const TURN_CUE_DISTANCE_M = 15;

// A shorter step gets no advance cue, because the turn cue would interrupt it.
const MIN_ADVANCE_CUE_DISTANCE_M = 40;

export const RECALCULATION_TEXTS = {
    loading: 'Finding a new route',
    failed: "Can't update the route. Trying again",
    noStepFreeRoute: 'There is no step-free route from here',
};

export function lowercaseFirstLetter(text) {
    return text.charAt(0).toLowerCase() + text.slice(1);
}

export function isDeparting({ stepIndex, progressM }) {
    return stepIndex === 0 && progressM < DEPARTURE_DISTANCE_M;
}

/**
 * Returns the announcement for the current position as `{ id, text, haptic }`, or null. `id` is
 * constant while the announcement applies, so the caller can play each one once.
 */
export function getGuidanceCue(guidance, { recalculationStatus, destinationName, distanceUnits }) {
    if (guidance.hasArrived) {
        return { id: 'arrival', text: `You have arrived at ${destinationName}`, haptic: 'success' };
    }
    if (recalculationStatus !== 'idle') {
        const text = RECALCULATION_TEXTS[recalculationStatus];
        return { id: recalculationStatus, text, haptic: 'warning' };
    }
    if (guidance.offRouteCoordinates) {
        return null;
    }
    const { nextIndex, nextStep, distanceToNextStepM } = getGuidanceProgress(guidance);
    const nextInstruction = lowercaseFirstLetter(nextStep.text);
    const isTurnNear = distanceToNextStepM <= TURN_CUE_DISTANCE_M;

    if (isDeparting(guidance)) {
        const { text } = guidance.walkingRoute.steps[0];
        return {
            id: 'departure',
            text: isTurnNear ? `${text}, then ${nextInstruction}` : text,
            haptic: null,
        };
    }
    if (isTurnNear) {
        return { id: `turn-${nextIndex}`, text: nextStep.text, haptic: 'warning' };
    }
    if (distanceToNextStepM >= MIN_ADVANCE_CUE_DISTANCE_M) {
        const spokenDistance = formatSpokenDistance(distanceToNextStepM, distanceUnits);
        return {
            id: `advance-${nextIndex}`,
            text: `In ${spokenDistance}, ${nextInstruction}`,
            haptic: null,
        };
    }
    return null;
}
