/** Returns the ISO timestamp that is `offsetMs` after `baseTime`. */
export function buildTimestamp(offsetMs, baseTime = Date.now()) {
    return new Date(baseTime + offsetMs).toISOString();
}
