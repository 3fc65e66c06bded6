import { z } from 'zod';

import { parseJsonOrNull } from '../lib/json';

// Increment when a response schema changes incompatibly: entries of other versions are dropped.
const CACHE_VERSION = 1;

const zCacheEntry = z.object({
    version: z.literal(CACHE_VERSION),
    queryKey: z.array(z.unknown()),
    data: z.unknown().refine(data => data !== undefined),
    dataUpdatedAt: z.number(),
});

export function serializeCacheEntry({ queryKey, state: { data, dataUpdatedAt } }) {
    return JSON.stringify({ version: CACHE_VERSION, queryKey, data, dataUpdatedAt });
}

/** Returns null for a missing, corrupt or outdated entry. */
export function parseCacheEntry(text) {
    return zCacheEntry.safeParse(parseJsonOrNull(text)).data ?? null;
}

export function isDataUpdateEvent(event) {
    return event.type === 'updated' && event.action.type === 'success';
}

/** Rejection handler for cache I/O: a lost entry is downloaded again, so it is not reported. */
export function ignoreCacheFailure() {
    return null;
}
