import { z } from 'zod';

import { REMINDER_LEAD_MINUTES } from '../lib/reminders';
import { createPersistedStore } from './createPersistedStore';
import { zStoredList } from './storedList';

const zTimestamp = z.iso.datetime({ offset: true });

const zEventReminder = z.object({
    eventId: z.string(),
    minutesBefore: z.literal(REMINDER_LEAD_MINUTES),
    notificationId: z.string(),
    event: z.object({
        title: z.string(),
        start: zTimestamp,
        end: zTimestamp,
        location: z.string(),
        campusId: z.string(),
        isAllDay: z.boolean(),
    }),
    isUnavailable: z.boolean(),
});

function omitReminder(reminders, eventId) {
    return reminders.filter(reminder => reminder.eventId !== eventId);
}

export const useReminderStore = createPersistedStore({
    name: 'reminders',
    version: 1,
    schema: z.object({ reminders: zStoredList(zEventReminder) }),
    createActions: set => ({
        saveReminder: reminder =>
            set(({ reminders }) => ({
                reminders: [...omitReminder(reminders, reminder.eventId), reminder],
            })),
        replaceReminder: (previousReminder, nextReminder) =>
            set(({ reminders }) => ({
                reminders: reminders.map(reminder =>
                    reminder === previousReminder ? nextReminder : reminder,
                ),
            })),
        deleteReminder: eventId =>
            set(({ reminders }) => ({ reminders: omitReminder(reminders, eventId) })),
    }),
});
