import { getDistanceM } from './geometry';
import { isFixAccurate } from './locationFixes';
import { measureLine, projectOntoSegments } from './measuredLine';

const OFF_ROUTE_THRESHOLD_M = 40;
const ARRIVAL_THRESHOLD_M = 20;

// A fix that is farther than this from the previous position needs a second fix to confirm it.
const MAX_UNCONFIRMED_MOVE_M = 15;

// Another part of the route must be up to this much nearer than the current part to replace it.
const MAX_SKIP_PENALTY_M = 20;
const SKIP_PENALTY_PER_M = 0.5;

// With more of the route left than this, passing near its end is not an arrival.
const FINAL_APPROACH_M = 60;

// A step is left again only after this much backward movement, so GPS noise cannot toggle it.
const STEP_HYSTERESIS_M = 15;

/** Returns the guidance state at the start of `walkingRoute`. */
export function startGuidance(walkingRoute) {
    const line = measureLine(walkingRoute.line);
    return {
        walkingRoute,
        line,
        stepOffsetsM: walkingRoute.steps.map(step => line.offsetsM[step.lineIndex]),
        coordinates: walkingRoute.line[0],
        progressM: 0,
        distanceFromRouteM: 0,
        stepIndex: 0,
        isJumpPending: false,
        offRouteCoordinates: null,
        hasArrived: false,
    };
}

/** Returns the guidance state after the location `fix`. */
export function advanceGuidance(guidance, fix) {
    if (guidance.hasArrived || !isFixAccurate(fix)) {
        return guidance;
    }
    const projections = projectOntoSegments(guidance.line, fix.coordinates);
    const isOffRoute = projections.every(({ distanceM }) => distanceM > OFF_ROUTE_THRESHOLD_M);
    const offRouteCoordinates = isOffRoute ? fix.coordinates : null;

    const isJump = getDistanceM(guidance.coordinates, fix.coordinates) > MAX_UNCONFIRMED_MOVE_M;
    if (isJump && !guidance.isJumpPending) {
        return { ...guidance, offRouteCoordinates, isJumpPending: true };
    }

    const match = selectProjection(projections, guidance.progressM);
    const progressM = isOffRoute ? guidance.progressM : match.offsetM;
    return {
        ...guidance,
        coordinates: fix.coordinates,
        progressM,
        distanceFromRouteM: match.distanceM,
        stepIndex: findStepIndex(guidance, progressM),
        isJumpPending: false,
        offRouteCoordinates,
        hasArrived: isAtRouteEnd(guidance.line, fix.coordinates, match),
    };
}

/** Returns the upcoming step, the one after it, and the distances that are left. */
export function getGuidanceProgress({ walkingRoute, line, stepOffsetsM, stepIndex, progressM }) {
    const { steps } = walkingRoute;
    const nextIndex = Math.min(stepIndex + 1, steps.length - 1);
    return {
        nextIndex,
        nextStep: steps[nextIndex],
        followingStep: steps[nextIndex + 1] ?? null,
        distanceToNextStepM: Math.max(0, stepOffsetsM[nextIndex] - progressM),
        remainingM: Math.max(0, line.lengthM - progressM),
    };
}

// Prefers projections near `progressM`, so that a route that passes near itself skips no steps.
function selectProjection(projections, progressM) {
    const getCost = ({ offsetM, distanceM }) => {
        const skippedM = Math.max(0, Math.abs(offsetM - progressM) - MAX_UNCONFIRMED_MOVE_M);
        return distanceM + Math.min(MAX_SKIP_PENALTY_M, skippedM * SKIP_PENALTY_PER_M);
    };
    return projections.reduce((best, other) => (getCost(other) < getCost(best) ? other : best));
}

function findStepIndex({ stepOffsetsM, stepIndex }, progressM) {
    const passedIndex = stepOffsetsM.findLastIndex(offsetM => offsetM < progressM);
    const isWithinHysteresis = progressM > stepOffsetsM[stepIndex] - STEP_HYSTERESIS_M;
    return Math.max(passedIndex, isWithinHysteresis ? stepIndex : 0);
}

function isAtRouteEnd(line, coordinates, match) {
    const distanceToEndM = getDistanceM(coordinates, line.coordinates.at(-1));
    const isOnFinalApproach = line.lengthM - match.offsetM <= FINAL_APPROACH_M;
    return (
        distanceToEndM <= ARRIVAL_THRESHOLD_M &&
        (isOnFinalApproach || distanceToEndM < match.distanceM)
    );
}
