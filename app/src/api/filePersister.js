import {
    ignoreCacheFailure,
    isDataUpdateEvent,
    parseCacheEntry,
    serializeCacheEntry,
} from './cacheEntry';

/**
 * Keeps each query marked `meta: { persistence: 'file' }` in a file. These are too large for
 * AsyncStorage and for start-up, so a file is read when its query is first used.
 */
export function startFilePersister(queryClient, fileCache) {
    async function restoreQuery(query) {
        const text = await fileCache.readText(query.queryHash).catch(ignoreCacheFailure);
        const entry = parseCacheEntry(text);
        if (entry && query.state.data === undefined) {
            // setState, unlike setQueryData, keeps the error of a request that already failed.
            query.setState({
                data: entry.data,
                dataUpdatedAt: entry.dataUpdatedAt,
                status: query.state.error ? 'error' : 'success',
            });
        }
    }

    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
        const { query } = event;
        if (query.meta?.persistence !== 'file') {
            return;
        }
        if (event.type === 'added') {
            restoreQuery(query);
        } else if (isDataUpdateEvent(event)) {
            fileCache
                .writeText(query.queryHash, serializeCacheEntry(query))
                .catch(ignoreCacheFailure);
        }
    });

    return { clear: () => fileCache.clear(), stop: unsubscribe };
}
