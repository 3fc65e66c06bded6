import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
    canShowNotifications,
    isChannelBlocked,
    subscribeToNotificationTaps,
} from './notifications';

const CHANNEL_ID = 'reminders';

/** Resolves to whether the app may show reminders. */
async function requestPermission() {
    if (Platform.OS === 'android') {
        // Android 13 shows the permission prompt only once a channel exists.
        const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Event reminders',
            importance: Notifications.AndroidImportance.HIGH,
        });
        if (isChannelBlocked(channel)) {
            return false;
        }
    }
    return canShowNotifications(await Notifications.requestPermissionsAsync());
}

/** Replaces any pending notification that has `notificationId`. `time` is on the device clock. */
async function scheduleNotification({ notificationId, eventId, title, body, time }) {
    await Notifications.scheduleNotificationAsync({
        identifier: notificationId,
        content: { title, body, sound: true, data: { eventId } },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: time,
            channelId: CHANNEL_ID,
        },
    });
}

/** Calls `listener(eventId)` for each tapped reminder, including the tap that started the app. */
function onNotificationTap(listener) {
    return subscribeToNotificationTaps('eventId', ({ eventId }) => listener(eventId));
}

export function createReminderService() {
    return {
        requestPermission,
        scheduleNotification,
        cancelNotification: notificationId =>
            Notifications.cancelScheduledNotificationAsync(notificationId),
        onNotificationTap,
    };
}
