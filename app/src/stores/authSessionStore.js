import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const ACCESS_TOKEN_KEY = 'accessToken';

const zAuthSession = z.object({
    userId: z.string(),
    role: z.enum(['student', 'faculty', 'staff']),
    expiresAt: z.string(),
});

/**
 * `authSession` outlives its token, which keeps that user's cached data readable after expiry.
 * `accessToken` is not a schema field: it is persisted in secure storage only.
 */
export const useAuthSessionStore = createPersistedStore({
    name: 'authSession',
    version: 1,
    schema: z.object({ authSession: zAuthSession.nullable().catch(null) }),
    createActions: () => ({ accessToken: null }),
});
