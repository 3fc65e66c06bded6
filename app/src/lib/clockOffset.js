const DATE_HEADER_RESOLUTION_MS = 1000;

function parseMaxAgeMs(cacheControlHeader) {
    const maxAgeS = cacheControlHeader?.match(/\bmax-age=(\d+)/)?.[1] ?? 0;
    return Number(maxAgeS) * 1000;
}

/**
 * Returns the offset (server time minus device time) after one more response.
 *
 * A Date header only bounds the offset: it is truncated to the second, and an HTTP cache may
 * replay it for up to max-age. `offsetMs` is kept while it lies within those bounds.
 */
export function estimateClockOffsetMs(
    offsetMs,
    { dateHeader, cacheControlHeader, sentAt, receivedAt },
) {
    const serverTime = Date.parse(dateHeader ?? '');
    if (Number.isNaN(serverTime)) {
        return offsetMs;
    }
    const minOffsetMs = serverTime - receivedAt;
    const maxOffsetMs =
        serverTime + DATE_HEADER_RESOLUTION_MS + parseMaxAgeMs(cacheControlHeader) - sentAt;
    return offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs ? offsetMs : minOffsetMs;
}
