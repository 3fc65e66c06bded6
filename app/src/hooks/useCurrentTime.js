import { useEffect, useState } from 'react';

import { useServerClockStore } from '../stores/serverClockStore';
import { useIsAppActive } from './useIsAppActive';
import { useDeferredScreenFocus } from './useDeferredScreenFocus';

const DEFAULT_INTERVAL_MS = 15_000;
const MIN_CATCH_UP_MS = 1000;

/**
 * Returns the server's time in epoch milliseconds, updated every `intervalMs`.
 * The timer pauses in the background and on a hidden screen, and catches up on return.
 */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS) {
    const [deviceTime, setDeviceTime] = useState(Date.now);
    const offsetMs = useServerClockStore(clock => clock.offsetMs);
    const isAppActive = useIsAppActive();
    const isScreenFocused = useDeferredScreenFocus();
    const isRunning = isAppActive && isScreenFocused;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        // Keeping a time that is still current saves every screen a second render at mount.
        const catchUp = (now = Date.now()) =>
            setDeviceTime(time => (Math.abs(now - time) < MIN_CATCH_UP_MS ? time : now));
        catchUp();
        const intervalId = setInterval(() => setDeviceTime(Date.now()), intervalMs);
        return () => clearInterval(intervalId);
    }, [intervalMs, isRunning, offsetMs]);

    return deviceTime + offsetMs;
}
