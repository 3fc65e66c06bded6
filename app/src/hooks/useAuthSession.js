import { useContext } from 'react';

import { getAuthSessionStatus } from '../lib/authSessionStatus';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { useAuthSessionStore } from '../stores/authSessionStore';
import { useCurrentTime } from './useCurrentTime';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** `userId` and `role` remain set while `isExpired`, so that user's cached data stays readable. */
export function useAuthSession() {
    const { apiClient, authSessionManager } = useContext(RuntimeContext);
    const state = useAuthSessionStore();
    const status = getAuthSessionStatus(state, useCurrentTime(EXPIRY_CHECK_INTERVAL_MS));

    function signOut() {
        // Signing out works offline too: the token is then deleted without being revoked.
        apiClient.delete('/auth/session', { auth: 'required' }).catch(() => null);
        return authSessionManager.signOut();
    }

    return {
        userId: state.authSession?.userId ?? null,
        role: state.authSession?.role ?? null,
        isSignedIn: status === 'signedIn',
        isExpired: status === 'expired',
        signIn: authSessionManager.signIn,
        signOut,
    };
}
