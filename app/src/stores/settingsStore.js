import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const zSubscription = z.object({ campusId: z.string(), categories: z.array(z.string()) });

export const useSettingsStore = createPersistedStore({
    name: 'settings',
    version: 1,
    schema: z.object({
        campusId: z.string().nullable().catch(null),
        // null follows the device's region.
        units: z.enum(['C', 'F']).nullable().catch(null),
        appearance: z.enum(['system', 'light', 'dark']).catch('system'),
        hasCompletedOnboarding: z.boolean().catch(false),
        // null until the default subscriptions are applied; [] means none.
        subscriptions: z.array(zSubscription).nullable().catch(null),
        pushToken: z.string().nullable().catch(null),
    }),
    createActions: set => ({
        updateSettings: changes => set(changes),
    }),
});
