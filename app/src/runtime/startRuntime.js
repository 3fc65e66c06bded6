import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createApiClient } from '../api/apiClient';
import { startFilePersister } from '../api/filePersister';
import { createQueryClient } from '../api/queryClient';
import { startStoragePersister } from '../api/storagePersister';
import { loadPersistedStores } from '../stores/createPersistedStore';
import { useServerClockStore } from '../stores/serverClockStore';
import { createAuthSessionManager } from './authSessionManager';

/** Tells React Query when the device is online and when the app is in the foreground. */
function subscribeToDeviceState(network) {
    // 'inactive' (a system prompt, the iOS app switcher) still counts as the foreground.
    const updateFocus = appState => focusManager.setFocused(appState !== 'background');
    updateFocus(AppState.currentState);
    const appStateSubscription = AppState.addEventListener('change', updateFocus);
    const unsubscribeFromNetwork = network.subscribe(isOnline => onlineManager.setOnline(isOnline));
    return () => {
        appStateSubscription.remove();
        unsubscribeFromNetwork();
    };
}

/** Loads the persisted state and builds the objects that live as long as the app. */
export async function startRuntime(services) {
    const queryClient = createQueryClient();
    const [storagePersister] = await Promise.all([
        startStoragePersister(queryClient, services.storage),
        loadPersistedStores(services.storage),
    ]);
    const filePersister = startFilePersister(queryClient, services.fileCache);

    const authSessionManager = createAuthSessionManager({
        secureStorage: services.secureStorage,
        queryClient,
    });
    await authSessionManager.restore();

    const apiClient = createApiClient({
        baseUrl: services.apiUrl,
        fetch: services.network.fetch,
        getAccessToken: authSessionManager.getAccessToken,
        onUnauthorized: authSessionManager.handleUnauthorized,
        onServerDate: useServerClockStore.getState().recordServerDate,
    });
    const unsubscribeFromDeviceState = subscribeToDeviceState(services.network);

    return {
        services,
        queryClient,
        apiClient,
        authSessionManager,

        async clearCache() {
            await Promise.all([storagePersister.clear(), filePersister.clear()]);
            // Not awaited: the promise also covers the refetch of the visible queries.
            queryClient.resetQueries();
        },

        stop() {
            unsubscribeFromDeviceState();
            storagePersister.stop();
            filePersister.stop();
            queryClient.clear();
        },
    };
}
