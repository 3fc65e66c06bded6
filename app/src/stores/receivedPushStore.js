import { z } from 'zod';

import { zAlert } from '../api/generated/schemas';
import { isPushSuperseded } from '../lib/pushedAlerts';
import { createPersistedStore } from './createPersistedStore';
import { zStoredList } from './storedList';

const MAX_RECEIVED_PUSH_COUNT = 20;

/** Alerts as their notifications described them, for when the server cannot be reached. */
export const useReceivedPushStore = createPersistedStore({
    name: 'receivedPushes',
    version: 1,
    schema: z.object({
        receivedPushes: zStoredList(z.object({ alert: zAlert, receivedAt: z.number() })),
    }),
    createActions: (set, get) => ({
        addReceivedPush: alert =>
            set(state => ({
                receivedPushes: [{ alert, receivedAt: Date.now() }, ...state.receivedPushes].slice(
                    0,
                    MAX_RECEIVED_PUSH_COUNT,
                ),
            })),
        removeSupersededPushes(listFetchedAt) {
            const { receivedPushes } = get();
            const currentPushes = receivedPushes.filter(
                push => !isPushSuperseded(push, listFetchedAt),
            );
            if (currentPushes.length < receivedPushes.length) {
                set({ receivedPushes: currentPushes });
            }
        },
    }),
});
