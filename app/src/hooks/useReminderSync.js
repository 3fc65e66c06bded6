import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { buildEventQuery } from '../api/eventQueries';
import { useToast } from '../components/ToastProvider';
import { DAY_MS } from '../lib/dateTime';
import { hasEventEnded, isEventRemovedError } from '../lib/events';
import { buildReminder, buildUpdatedNotification, isReminderOutdated } from '../lib/reminders';
import { useReminderStore } from '../stores/reminderStore';
import { getServerTime } from '../stores/serverClockStore';
import { useApiClient } from './useApiClient';
import { useReminderScheduler } from './useReminderScheduler';
import { useServices } from './useServices';

// An event that seems to have ended may have been postponed while the app was closed.
const SYNC_PERIOD_AFTER_END_MS = 30 * DAY_MS;

function selectSyncedReminders(reminders) {
    const cutoffTime = getServerTime() - SYNC_PERIOD_AFTER_END_MS;
    return reminders.filter(
        ({ event, isUnavailable }) => !isUnavailable && !hasEventEnded(event, cutoffTime),
    );
}

// `combine` makes React Query keep the result's identity until one of these fields changes.
function combineEventQueries(queries) {
    return queries.map(query => ({
        event: query.data,
        isRemoved: isEventRemovedError(query.error),
    }));
}

/** Reschedules the reminder of a changed event, and cancels the reminder of a removed one. */
export function useReminderSync() {
    const apiClient = useApiClient();
    const { reminders: reminderService } = useServices();
    const { reminders, replaceReminder } = useReminderStore();
    const scheduleNotification = useReminderScheduler();
    const showToast = useToast();
    const syncedReminders = useMemo(() => selectSyncedReminders(reminders), [reminders]);
    const eventResults = useQueries({
        queries: syncedReminders.map(reminder => buildEventQuery(apiClient, reminder.eventId)),
        combine: combineEventQueries,
    });

    useEffect(() => {
        async function syncReminder(reminder, { event, isRemoved }) {
            if (isRemoved) {
                await reminderService.cancelNotification(reminder.notificationId);
                replaceReminder(reminder, { ...reminder, isUnavailable: true });
            } else if (event && isReminderOutdated(reminder, event)) {
                const updatedReminder = buildReminder(event, reminder.minutesBefore);
                const notification = buildUpdatedNotification(
                    updatedReminder,
                    reminder.event.start,
                    getServerTime(),
                );
                await (notification
                    ? scheduleNotification(notification)
                    : reminderService.cancelNotification(reminder.notificationId));
                replaceReminder(reminder, updatedReminder);
            }
        }

        syncedReminders.forEach((reminder, index) => {
            syncReminder(reminder, eventResults[index]).catch(() =>
                showToast(`Couldn't update your reminder for ${reminder.event.title}.`),
            );
        });
    }, [
        syncedReminders,
        eventResults,
        reminderService,
        replaceReminder,
        scheduleNotification,
        showToast,
    ]);
}
