import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';
import { zStoredList } from './storedList';

const MAX_RECENT_COUNT = 5;

export const useMapPreferenceStore = createPersistedStore({
    name: 'mapPreferences',
    version: 1,
    schema: z.object({
        recentBuildingIds: zStoredList(z.string()),
        isParkingVisible: z.boolean().catch(false),
        areBusesVisible: z.boolean().catch(false),
        isStepFree: z.boolean().catch(false),
        isMuted: z.boolean().catch(false),
    }),
    createActions: set => ({
        updateMapPreferences: changes => set(changes),
        addRecentBuildingId: buildingId =>
            set(({ recentBuildingIds }) => ({
                recentBuildingIds: [...new Set([buildingId, ...recentBuildingIds])].slice(
                    0,
                    MAX_RECENT_COUNT,
                ),
            })),
    }),
});
