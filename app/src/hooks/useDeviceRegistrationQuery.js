import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { apiPath } from '../api/apiPath';
import { needsRegistration } from '../lib/deviceRegistration';
import { useDeviceRegistrationStore } from '../stores/deviceRegistrationStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useApiClient } from './useApiClient';
import { useServices } from './useServices';

const INSTALLATION_ID_KEY = 'installationId';

// Secure storage is left out of backups. Two phones with one id would unregister each other.
async function getInstallationId(secureStorage) {
    const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId) return storedId;
    const installationId = randomUUID();
    await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
}

function findUnsentRegistration() {
    const { pushToken, subscriptions } = useSettingsStore.getState();
    const settings = { pushToken, subscriptions: subscriptions ?? [] };
    const { registration } = useDeviceRegistrationStore.getState();
    return needsRegistration(registration, settings, Date.now()) ? settings : null;
}

async function registerDevice(apiClient, { push, secureStorage }) {
    const device = await push.register();
    if (!device) return { isSupported: false };
    useSettingsStore.getState().updateSettings({ pushToken: device.pushToken });
    const path = apiPath`/devices/${await getInstallationId(secureStorage)}`;

    // One request at a time, so that changes made during a request reach the server in order.
    let unsent = findUnsentRegistration();
    while (unsent) {
        await apiClient.put(path, { body: { ...unsent, platform: device.platform } });
        useDeviceRegistrationStore.getState().saveRegistration(unsent);
        unsent = findUnsentRegistration();
    }
    return { isSupported: true };
}

/**
 * Brings the server's record of this device up to date. It is a query because it is idempotent,
 * and so runs once at a time and again on each reconnect and foreground.
 */
export function useDeviceRegistrationQuery(options) {
    const apiClient = useApiClient();
    const services = useServices();
    return useQuery({
        queryKey: ['deviceRegistration'],
        queryFn: () => registerDevice(apiClient, services),
        ...options,
    });
}
