import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderService } from '../reminderService';

const reminderService = createReminderService();

const buildResponse = data => ({ notification: { request: { content: { data } } } });

test.each([true, false])('requestPermission resolves to granted: %s', async granted => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted });

    expect(await reminderService.requestPermission()).toBe(granted);
});

test('requestPermission resolves to false when the Android channel is turned off', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
        importance: Notifications.AndroidImportance.NONE,
    });

    const isPermitted = await reminderService.requestPermission();
    platform.restore();

    expect(isPermitted).toBe(false);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("requestPermission resolves to false when the app's notifications are switched off", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({
        granted: true,
        status: 'denied',
    });

    expect(await reminderService.requestPermission()).toBe(false);
});

test('scheduleNotification uses a date trigger and notificationId as the identifier', async () => {
    await reminderService.scheduleNotification({
        notificationId: 'event-reminder:fair',
        eventId: 'fair',
        title: 'Club fair',
        body: 'Starts in 10 minutes',
        time: 5000,
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'event-reminder:fair',
        content: {
            title: 'Club fair',
            body: 'Starts in 10 minutes',
            sound: true,
            data: { eventId: 'fair' },
        },
        trigger: { type: 'date', date: 5000, channelId: 'reminders' },
    });
});

test('cancelNotification cancels the scheduled notification', async () => {
    await reminderService.cancelNotification('event-reminder:fair');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
        'event-reminder:fair',
    );
});

test('onNotificationTap reports and clears the tap that started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
        buildResponse({ eventId: 'fair' }),
    );
    const listener = jest.fn();

    reminderService.onNotificationTap(listener);

    expect(listener).toHaveBeenCalledWith('fair');
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('onNotificationTap leaves a tapped alert to the push service', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
        buildResponse({ alertId: 'gas-leak' }),
    );
    const listener = jest.fn();

    reminderService.onNotificationTap(listener);

    expect(listener).not.toHaveBeenCalled();
    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});
