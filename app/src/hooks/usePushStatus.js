import { isRegistrationCurrent } from '../lib/deviceRegistration';
import { hasLastFetchFailed } from '../lib/queryState';
import { useDeviceRegistrationStore } from '../stores/deviceRegistrationStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useDeviceRegistrationQuery } from './useDeviceRegistrationQuery';
import { usePushPermission } from './usePushPermission';

/**
 * `problem` says why emergency notifications cannot arrive: "undetermined" or "denied" (the
 * permission), "unsupported" or "failed" (the registration). It is null when none is known.
 */
export function usePushStatus() {
    const { permissionStatus, requestPermission } = usePushPermission();
    // useDeviceSync runs the query; this hook only observes it.
    const query = useDeviceRegistrationQuery({ enabled: false });
    const settings = useSettingsStore();
    const registration = useDeviceRegistrationStore(state => state.registration);
    const hasFailed = hasLastFetchFailed(query);

    function findProblem() {
        if (permissionStatus !== 'granted') return permissionStatus ?? null;
        if (query.data?.isSupported === false) return 'unsupported';
        const isTokenRegistered = registration?.pushToken === settings.pushToken;
        return hasFailed && !isTokenRegistered ? 'failed' : null;
    }

    return {
        problem: findProblem(),
        hasUnsentChanges:
            hasFailed && registration !== null && !isRegistrationCurrent(registration, settings),
        requestPermission,
        retryRegistration: () => query.refetch({ cancelRefetch: false }),
    };
}
