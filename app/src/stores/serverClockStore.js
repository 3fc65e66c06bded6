import { z } from 'zod';

import { estimateClockOffsetMs } from '../lib/clockOffset';
import { createPersistedStore } from './createPersistedStore';

// Persisted, so that alerts expire on the server's clock after an offline start.
export const useServerClockStore = createPersistedStore({
    name: 'serverClock',
    version: 1,
    schema: z.object({ offsetMs: z.number().catch(0) }),
    createActions: (set, get) => ({
        recordServerDate(sample) {
            const offsetMs = estimateClockOffsetMs(get().offsetMs, sample);
            if (offsetMs !== get().offsetMs) {
                set({ offsetMs });
            }
        },
    }),
});

/** Returns the server's current time in epoch milliseconds. */
export function getServerTime() {
    return Date.now() + useServerClockStore.getState().offsetMs;
}
