export function isOfflineError(error) {
    return error?.kind === 'network' || error?.kind === 'timeout';
}

export function isRateLimitError(error) {
    return error?.status === 429;
}
