import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { zStoredList } from './storedList';

// `name` is kept so that a starred stop can still be listed after a new timetable removes it.
const zStarredStop = z.object({ stopId: z.string(), name: z.string(), addedAt: z.string() });

const omitStop = (starredStops, stopId) => starredStops.filter(other => other.stopId !== stopId);

export const useStarredStopStore = createPersistedStore({
    name: 'starredStops',
    version: 1,
    schema: z.object({ starredStops: zStoredList(zStarredStop) }),
    createActions: (set, get) => ({
        addStarredStop(starredStop) {
            const starredStops = [...omitStop(get().starredStops, starredStop.stopId), starredStop];
            set({ starredStops: starredStops.sort((a, b) => a.addedAt.localeCompare(b.addedAt)) });
        },
        removeStarredStop: stopId => set({ starredStops: omitStop(get().starredStops, stopId) }),
    }),
});
