import { isOfflineError } from './apiErrors';

/** Returns 'offline', 'error' or null. */
export function getQueryFailure({ error }, isOnline) {
    if (!isOnline || (error && isOfflineError(error))) {
        return 'offline';
    }
    return error ? 'error' : null;
}

/** Unlike `error`, this stays true while a query that has no data is requested again. */
export function hasLastFetchFailed({ errorUpdatedAt, dataUpdatedAt }) {
    return errorUpdatedAt > dataUpdatedAt;
}

export function hasQueryData(query) {
    return query.data !== undefined;
}

/** Joins `queries` into one whose `data` is the array of their data, once all of them have some. */
export function joinQueries(queries) {
    const queriesWithoutData = queries.filter(query => !hasQueryData(query));
    const isComplete = queriesWithoutData.length === 0;
    return {
        data: isComplete ? queries.map(query => query.data) : undefined,
        error:
            (isComplete ? queries : queriesWithoutData).find(query => query.error)?.error ?? null,
        refetch: () => Promise.all(queries.map(query => query.refetch())),
    };
}
