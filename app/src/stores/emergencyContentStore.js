import { z } from 'zod';

import { zChecklistItemList, zEmergencyContactList } from '../api/generated/schemas';
import { createPersistedStore } from './createPersistedStore';

/** The latest downloaded content. It is a store, not a query, so that "Clear cache" keeps it. */
export const useEmergencyContentStore = createPersistedStore({
    name: 'emergencyContent',
    version: 1,
    schema: z.object({
        checklistItems: zChecklistItemList.nullable().catch(null),
        emergencyContacts: zEmergencyContactList.nullable().catch(null),
    }),
    createActions: set => ({
        saveChecklistItems: checklistItems => set({ checklistItems }),
        saveEmergencyContacts: emergencyContacts => set({ emergencyContacts }),
    }),
});
