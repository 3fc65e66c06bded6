import { z } from 'zod';

import { zSubscription } from '../api/generated/schemas';
import { createPersistedStore } from './createPersistedStore';

/** The last registration that the server acknowledged. savedAt is on the device's clock. */
export const useDeviceRegistrationStore = createPersistedStore({
    name: 'deviceRegistration',
    version: 1,
    schema: z.object({
        registration: z
            .object({
                pushToken: z.string(),
                subscriptions: z.array(zSubscription),
                savedAt: z.number(),
            })
            .nullable()
            .catch(null),
    }),
    createActions: set => ({
        saveRegistration: ({ pushToken, subscriptions }) =>
            set({ registration: { pushToken, subscriptions, savedAt: Date.now() } }),
    }),
});
