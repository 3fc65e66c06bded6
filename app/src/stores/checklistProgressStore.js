import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { zStoredList } from './storedList';

function removeItems(checklistProgress, itemIds) {
    return checklistProgress.filter(progress => !itemIds.includes(progress.itemId));
}

export const useChecklistProgressStore = createPersistedStore({
    name: 'checklistProgress',
    version: 1,
    schema: z.object({
        checklistProgress: zStoredList(
            z.object({ itemId: z.string(), done: z.boolean(), updatedAt: z.string() }),
        ),
    }),
    createActions: set => ({
        setItemDone: (itemId, done) =>
            set(state => ({
                checklistProgress: [
                    ...removeItems(state.checklistProgress, [itemId]),
                    { itemId, done, updatedAt: new Date().toISOString() },
                ],
            })),
        resetItems: itemIds =>
            set(state => ({ checklistProgress: removeItems(state.checklistProgress, itemIds) })),
    }),
});
