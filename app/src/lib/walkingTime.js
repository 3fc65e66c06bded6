const WALKING_SPEED_M_PER_S = 1.3;

/**
 * Returns whole minutes, rounded up, for the last `remainingM` of `walkingRoute`. Uses the
 * router's `durationS` when there is one, else a fixed walking speed.
 */
export function getWalkingMinutes(walkingRoute, remainingM = walkingRoute.distanceM) {
    const { distanceM, durationS } = walkingRoute;
    const remainingS =
        durationS && distanceM > 0
            ? durationS * (remainingM / distanceM)
            : remainingM / WALKING_SPEED_M_PER_S;
    return Math.max(1, Math.ceil(remainingS / 60));
}

export function formatWalkingMinutes(minutes) {
    if (minutes < 60) {
        return `${minutes} min`;
    }
    const hours = Math.floor(minutes / 60);
    return minutes % 60 === 0 ? `${hours} hr` : `${hours} hr ${minutes % 60} min`;
}
