import { useEffect, useState } from 'react';

import { findNextExpiryTime } from '../lib/alertStatus';
import { MINUTE_MS } from '../lib/dateTime';
import { getServerTime } from '../stores/serverClockStore';
import { useCurrentTime } from './useCurrentTime';

/** Like useCurrentTime, but it also ticks at the exact moment that one of alerts expires. */
export function useAlertClock(alerts) {
    const tickTime = useCurrentTime();
    const [lastExpiryTime, setLastExpiryTime] = useState(0);
    const currentTime = Math.max(tickTime, lastExpiryTime);
    const nextExpiryTime = findNextExpiryTime(alerts, currentTime);

    useEffect(() => {
        if (nextExpiryTime === null || nextExpiryTime - tickTime > MINUTE_MS) return undefined;
        const timer = setTimeout(
            () => setLastExpiryTime(nextExpiryTime),
            nextExpiryTime - getServerTime(),
        );
        return () => clearTimeout(timer);
    }, [nextExpiryTime, tickTime]);

    return currentTime;
}
