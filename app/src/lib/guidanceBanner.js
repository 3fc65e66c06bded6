import { formatDistance } from './distance';
import { getGuidanceProgress } from './guidance';
import { isDeparting, lowercaseFirstLetter } from './guidanceCues';

function toFollowing(step) {
    return step && { maneuver: step.maneuver, text: lowercaseFirstLetter(step.text) };
}

/** Returns `{ maneuver, title, text, following }`; `following` is the step after that, or null. */
export function getBannerContent(guidance, { destinationName, distanceUnits }) {
    if (guidance.hasArrived) {
        return { maneuver: 'arrive', title: 'Arrived', text: destinationName, following: null };
    }
    if (guidance.offRouteCoordinates) {
        const text = 'Head back to the blue line, or keep walking for a new route';
        return { maneuver: 'u-turn', title: 'Off route', text, following: null };
    }
    const { nextStep, followingStep, distanceToNextStepM } = getGuidanceProgress(guidance);
    const [step, stepAfter] = isDeparting(guidance)
        ? [guidance.walkingRoute.steps[0], nextStep]
        : [nextStep, followingStep];
    return {
        maneuver: step.maneuver,
        title: formatDistance(distanceToNextStepM, distanceUnits),
        text: step.text,
        following: toFollowing(stepAfter),
    };
}
