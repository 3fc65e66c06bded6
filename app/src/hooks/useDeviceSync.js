import { useEffect } from 'react';

import { MINUTE_MS } from '../lib/dateTime';
import { useSettingsStore } from '../stores/settingsStore';
import { useDeviceRegistrationQuery } from './useDeviceRegistrationQuery';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';

/** Registers the device once it has permission, and again when its token or choices change. */
export function useDeviceSync() {
    const { push } = useServices();
    const { permissionStatus } = usePushPermission();
    const { pushToken, subscriptions, updateSettings } = useSettingsStore();
    const isEnabled = permissionStatus === 'granted' || pushToken !== null;
    const { refetch } = useDeviceRegistrationQuery({
        enabled: isEnabled,
        refetchInterval: query => query.state.status === 'error' && MINUTE_MS,
    });

    useEffect(() => {
        if (!isEnabled) return undefined;
        return push.onToken(newToken => updateSettings({ pushToken: newToken }));
    }, [isEnabled, push, updateSettings]);

    useEffect(() => {
        if (isEnabled) refetch({ cancelRefetch: false });
    }, [isEnabled, pushToken, subscriptions, refetch]);
}
