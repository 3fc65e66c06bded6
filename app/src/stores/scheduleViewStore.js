import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useScheduleViewStore = createPersistedStore({
    name: 'scheduleView',
    version: 1,
    schema: z.object({ view: z.enum(['day', 'week']).nullable().catch(null) }),
    createActions: set => ({ setView: view => set({ view }) }),
});
