import { useEffect, useEffectEvent, useState } from 'react';
import { isFixUsable } from '../lib/locationFixes';
import { useIsAppActive } from './useIsAppActive';
import { useDeferredScreenFocus } from './useDeferredScreenFocus';
import { useLocationPermission } from './useLocationPermission';
import { useServices } from './useServices';

export const FIRST_FIX_TIMEOUT_MS = 15_000;
const SEARCHING = { fix: null, isUnavailable: false };
const UNAVAILABLE = { fix: null, isUnavailable: true };

/**
 * Watches the device's location while the screen is visible and permission is already granted.
 * `isUnavailable` is true when the watch fails or yields no fix in time; `retry` starts it again.
 */
export function useUserLocation({ onFix } = {}) {
    const { location } = useServices();
    const { isGranted } = useLocationPermission();
    const isScreenFocused = useDeferredScreenFocus();
    const isAppActive = useIsAppActive();
    const [state, setState] = useState(SEARCHING);
    const [attemptCount, setAttemptCount] = useState(0);
    const notifyFix = useEffectEvent(fix => onFix?.(fix));
    const isWatching = isGranted && isScreenFocused && isAppActive;

    useEffect(() => {
        if (!isWatching) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setState(UNAVAILABLE), FIRST_FIX_TIMEOUT_MS);
        const pendingSubscription = location
            .watchFixes(fix => {
                if (!isFixUsable(fix)) {
                    return;
                }
                clearTimeout(timeoutId);
                setState({ fix, isUnavailable: false });
                notifyFix(fix);
            })
            .catch(() => setState(UNAVAILABLE));
        return () => {
            clearTimeout(timeoutId);
            pendingSubscription.then(subscription => subscription?.remove());
            setState(SEARCHING);
        };
    }, [location, isWatching, attemptCount]);

    return { ...state, retry: () => setAttemptCount(count => count + 1) };
}
