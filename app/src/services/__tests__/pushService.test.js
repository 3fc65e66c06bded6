import * as Device from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from '../pushService';

const buildNotification = data => ({ request: { content: { data } } });

function getLastListener(addListener) {
    return jest.mocked(addListener).mock.lastCall[0];
}

test('register resolves to the native token and the platform', async () => {
    await expect(createPushService().register()).resolves.toEqual({
        pushToken: 'device-push-token',
        platform: Platform.OS,
    });
});

test('register resolves to null on a simulator', async () => {
    const isDevice = jest.replaceProperty(Device, 'isDevice', false);

    await expect(createPushService().register()).resolves.toBeNull();
    isDevice.restore();
});

test('register rejects when no token arrives within 15 s', async () => {
    jest.useFakeTimers();
    jest.mocked(Notifications.getDevicePushTokenAsync).mockReturnValueOnce(new Promise(() => {}));

    const result = createPushService()
        .register()
        .catch(error => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect((await result).message).toBe('No push token arrived within 15000 ms');
});

test('requestPermission creates both channels on Android only', async () => {
    jest.mocked(Notifications.setNotificationChannelAsync).mockClear();

    await createPushService().requestPermission();

    const { calls } = jest.mocked(Notifications.setNotificationChannelAsync).mock;
    const { MAX, DEFAULT } = Notifications.AndroidImportance;
    expect(Object.fromEntries(calls.map(([id, { importance }]) => [id, importance]))).toEqual(
        Platform.select({ android: { emergencies: MAX, alerts: DEFAULT }, ios: {} }),
    );
});

test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
    [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
])('getPermissionStatus maps %j to %s', async (response, expectedStatus) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce(response);

    await expect(createPushService().getPermissionStatus()).resolves.toBe(expectedStatus);
});

test('getPermissionStatus is denied on Android when the emergency channel is blocked', async () => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: true });
    jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValueOnce({
        importance: Notifications.AndroidImportance.NONE,
    });

    await expect(createPushService().getPermissionStatus()).resolves.toBe(
        Platform.select({ android: 'denied', ios: 'granted' }),
    );
});

test('the foreground handler shows a banner with sound', async () => {
    createPushService();

    const { handleNotification } = getLastListener(Notifications.setNotificationHandler);

    await expect(handleNotification()).resolves.toMatchObject({
        shouldShowBanner: true,
        shouldPlaySound: true,
    });
});

test('onMessage reports a tap on an alert', () => {
    const listener = jest.fn();
    createPushService().onMessage(listener);

    getLastListener(Notifications.addNotificationResponseReceivedListener)({
        notification: buildNotification({ alertId: 'a1' }),
    });

    expect(listener.mock.calls).toEqual([[{ data: { alertId: 'a1' }, isTapped: true }]]);
});

test('onMessage leaves the tap on an event reminder to its own listener', () => {
    const listener = jest.fn();
    jest.mocked(Notifications.clearLastNotificationResponse).mockClear();
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({
        notification: buildNotification({ eventId: 'e1' }),
    });

    createPushService().onMessage(listener);

    expect(listener).not.toHaveBeenCalled();
    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});
