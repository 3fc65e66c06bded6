import { ACCESS_TOKEN_KEY } from '../../app/src/stores/authSessionStore';
import { STORE_KEY_PREFIX } from '../../app/src/stores/storeStorage';

const DEFAULT_SETTINGS = { campusId: 'north', hasCompletedOnboarding: true };

/** Writes what an earlier launch would have saved. `settings: null` writes no settings. */
export async function seedStorage(services, { settings = {}, authSession, stores }) {
    const statesByName = { ...stores };
    if (settings) {
        statesByName.settings = { ...DEFAULT_SETTINGS, ...settings };
    }
    if (authSession) {
        const { accessToken, ...storedAuthSession } = authSession;
        statesByName.authSession = { authSession: storedAuthSession };
        await services.secureStorage.setItem(ACCESS_TOKEN_KEY, accessToken);
    }
    for (const [name, state] of Object.entries(statesByName)) {
        await services.storage.setItem(STORE_KEY_PREFIX + name, JSON.stringify({ state }));
    }
}
