const ENTRANCE_WARNINGS = {
    unknown: "We don't know whether this entrance is accessible.",
    limited: 'This entrance has limited wheelchair access.',
    inaccessible: "This entrance isn't wheelchair accessible.",
};

/** Returns what a user who asked for a step-free route must know about `walkingRoute`, or null. */
export function getStepFreeWarning({ hasStairs, entranceAccessibility }) {
    return hasStairs
        ? 'This route has stairs.'
        : (ENTRANCE_WARNINGS[entranceAccessibility] ?? null);
}
