import { isOfflineError } from './apiErrors';

/** Returns 'offline', 'error' or null. */
export function getQueryFailure({ error }, isOnline) {
    if (!isOnline || (error && isOfflineError(error))) {
        return 'offline';
    }
    return error ? 'error' : null;
}

/**
 * Merges the queries of a screen's sections into one for a shared status bar. Only queries with
 * cached data contribute an error, because the others show their own failure placeholder.
 */
export function mergeQueries(queries) {
    const queriesWithData = queries.filter(query => query.data !== undefined);
    return {
        data: queriesWithData[0]?.data,
        error: queriesWithData.find(query => query.error)?.error ?? null,
        refetch: () => Promise.all(queries.map(query => query.refetch())),
    };
}
