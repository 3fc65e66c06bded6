import { useCallback } from 'react';

import { useServerClockStore } from '../stores/serverClockStore';
import { useServices } from './useServices';

/** Returns a function that schedules a reminder notification whose `time` is on the server clock. */
export function useReminderScheduler() {
    const { reminders: reminderService } = useServices();
    const clockOffsetMs = useServerClockStore(clock => clock.offsetMs);

    return useCallback(
        notification =>
            reminderService.scheduleNotification({
                ...notification,
                time: notification.time - clockOffsetMs,
            }),
        [reminderService, clockOffsetMs],
    );
}
