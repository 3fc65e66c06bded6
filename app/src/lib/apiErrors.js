export function isOfflineError(error) {
    return error?.kind === 'network' || error?.kind === 'timeout';
}

export function isUnauthorizedError(error) {
    return error?.status === 401;
}

export function isRateLimitError(error) {
    return error?.status === 429;
}
