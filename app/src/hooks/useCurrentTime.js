import { useEffect, useState } from 'react';

import { useServerClockStore } from '../stores/serverClockStore';
import { useIsAppActive } from './useIsAppActive';
import { useIsScreenFocused } from './useIsScreenFocused';

const DEFAULT_INTERVAL_MS = 15_000;

/**
 * Returns the server's time in epoch milliseconds, updated every `intervalMs`.
 * The timer pauses in the background and on a hidden screen, and catches up on return.
 */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS) {
    const [deviceTime, setDeviceTime] = useState(Date.now);
    const offsetMs = useServerClockStore(clock => clock.offsetMs);
    const isAppActive = useIsAppActive();
    const isScreenFocused = useIsScreenFocused();
    const isRunning = isAppActive && isScreenFocused;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        const updateDeviceTime = () => setDeviceTime(Date.now());
        updateDeviceTime();
        const intervalId = setInterval(updateDeviceTime, intervalMs);
        return () => clearInterval(intervalId);
    }, [intervalMs, isRunning, offsetMs]);

    return deviceTime + offsetMs;
}
