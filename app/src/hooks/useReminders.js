import { useToast } from '../components/ToastProvider';
import { buildReminder, buildReminderNotification, formatLeadTime } from '../lib/reminders';
import { useReminderStore } from '../stores/reminderStore';
import { useReminderScheduler } from './useReminderScheduler';
import { useServices } from './useServices';

/** Returns every saved reminder, including those whose event was removed. */
export function useReminders() {
    return useReminderStore(state => state.reminders);
}

/** Returns the event's scheduled reminder, or undefined. */
export function useReminder(eventId) {
    return useReminders().find(reminder => reminder.eventId === eventId && !reminder.isUnavailable);
}

/** The actions report their result in a toast, and change the store only after the device agrees. */
export function useReminderActions() {
    const { reminders: reminderService, haptics, linking } = useServices();
    const { saveReminder, deleteReminder } = useReminderStore();
    const scheduleNotification = useReminderScheduler();
    const showToast = useToast();

    async function addReminder(event, minutesBefore) {
        const reminder = buildReminder(event, minutesBefore);
        try {
            if (!(await reminderService.requestPermission())) {
                showToast('Allow notifications to get reminders.', {
                    actionLabel: 'Settings',
                    onActionPress: () => linking.openSettings(),
                });
                return;
            }
            await scheduleNotification(buildReminderNotification(reminder));
        } catch {
            showToast("Couldn't set the reminder. Please try again.");
            return;
        }
        saveReminder(reminder);
        haptics.notifySuccess();
        showToast(`We'll remind you ${formatLeadTime(minutesBefore)} before.`);
    }

    async function removeReminder(reminder) {
        try {
            await reminderService.cancelNotification(reminder.notificationId);
        } catch {
            showToast("Couldn't remove the reminder. Please try again.");
            return;
        }
        deleteReminder(reminder.eventId);
        showToast('Reminder removed');
    }

    return { addReminder, removeReminder };
}
