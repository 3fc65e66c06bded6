import { selectEvictedEntries } from '../lib/cacheEviction';
import {
    ignoreCacheFailure,
    isDataUpdateEvent,
    parseCacheEntry,
    serializeCacheEntry,
} from './cacheEntry';

const KEY_PREFIX = 'query:';
// In characters. On Android, AsyncStorage cannot read a value above 2 MB and holds 6 MB in all.
export const MAX_ENTRY_LENGTH = 900_000;
export const MAX_TOTAL_LENGTH = 2_500_000;

/**
 * Restores the queries marked `meta: { persistence: 'storage' }`, then keeps one storage entry
 * per query up to date. Only new data is written, so a failed refresh never erases an entry.
 */
export async function startStoragePersister(queryClient, storage) {
    const entriesByKey = new Map();

    function removeEntry(key) {
        entriesByKey.delete(key);
        return storage.removeItem(key).catch(ignoreCacheFailure);
    }

    function restoreEntry(key, text) {
        const entry = parseCacheEntry(text);
        if (!entry) {
            removeEntry(key);
            return;
        }
        const { queryKey, data, dataUpdatedAt } = entry;
        entriesByKey.set(key, { key, length: text.length, dataUpdatedAt });
        queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
    }

    function saveEntry(key, query) {
        const text = serializeCacheEntry(query);
        if (text.length > MAX_ENTRY_LENGTH) {
            return;
        }
        const { dataUpdatedAt } = query.state;
        entriesByKey.set(key, { key, length: text.length, dataUpdatedAt });
        storage.setItem(key, text).catch(ignoreCacheFailure);
        for (const entry of selectEvictedEntries(entriesByKey.values(), MAX_TOTAL_LENGTH)) {
            removeEntry(entry.key);
        }
    }

    const storedItems = await storage.getItemsByPrefix(KEY_PREFIX).catch(ignoreCacheFailure);
    for (const [key, text] of storedItems ?? []) {
        restoreEntry(key, text);
    }

    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
        const key = KEY_PREFIX + event.query.queryHash;
        if (isDataUpdateEvent(event) && event.query.meta?.persistence === 'storage') {
            saveEntry(key, event.query);
        } else if (event.type === 'removed' && entriesByKey.has(key)) {
            removeEntry(key);
        }
    });

    return {
        clear: () => Promise.all([...entriesByKey.keys()].map(removeEntry)),
        stop: unsubscribe,
    };
}
