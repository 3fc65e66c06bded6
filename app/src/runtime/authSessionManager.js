import { removePrivateQueries } from '../api/privateQueries';
import { getAuthSessionStatus } from '../lib/authSessionStatus';
import { ACCESS_TOKEN_KEY, useAuthSessionStore } from '../stores/authSessionStore';
import { getServerTime } from '../stores/serverClockStore';

/** Keeps the authSession store, secure storage and the private queries consistent. */
export function createAuthSessionManager({ secureStorage, queryClient }) {
    const { getState, setState } = useAuthSessionStore;
    const signInRequiredListeners = new Set();

    function discardStoredToken() {
        // A token that cannot be deleted is never read without an authSession, or is refused.
        return secureStorage.removeItem(ACCESS_TOKEN_KEY).catch(() => null);
    }

    return {
        async restore() {
            // The iOS keychain survives a reinstall, so a token without an authSession is ignored.
            const { authSession } = getState();
            const accessToken = authSession
                ? await secureStorage.getItem(ACCESS_TOKEN_KEY).catch(() => null)
                : null;
            setState({ accessToken });
            removePrivateQueries(queryClient, authSession?.userId);
        },

        getAccessToken() {
            const isSignedIn = getAuthSessionStatus(getState(), getServerTime()) === 'signedIn';
            return isSignedIn ? getState().accessToken : null;
        },

        async signIn({ accessToken, userId, role, expiresAt }) {
            await secureStorage.setItem(ACCESS_TOKEN_KEY, accessToken);
            removePrivateQueries(queryClient, userId);
            setState({ accessToken, authSession: { userId, role, expiresAt } });
            queryClient.invalidateQueries({ refetchType: 'none' });
        },

        async signOut() {
            setState({ accessToken: null, authSession: null });
            removePrivateQueries(queryClient);
            await discardStoredToken();
        },

        handleUnauthorized(refusedToken) {
            // A late 401 for a token that was since replaced or signed out concerns nobody.
            if (refusedToken !== null && refusedToken !== getState().accessToken) {
                return;
            }
            if (refusedToken !== null) {
                setState({ accessToken: null });
                discardStoredToken();
            }
            signInRequiredListeners.forEach(listener => listener());
        },

        subscribeToSignInRequired(listener) {
            signInRequiredListeners.add(listener);
            return () => signInRequiredListeners.delete(listener);
        },
    };
}
