// A fix is `{ coordinates, accuracyM }`.

const MAX_USABLE_ACCURACY_M = 200;
const MAX_GUIDANCE_ACCURACY_M = 30;

/** False for an approximate-location permission, whose fixes can be kilometers off. */
export function isFixUsable(fix) {
    return fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** True when the fix is good enough to tell one path from the next. */
export function isFixAccurate(fix) {
    return fix.accuracyM <= MAX_GUIDANCE_ACCURACY_M;
}
