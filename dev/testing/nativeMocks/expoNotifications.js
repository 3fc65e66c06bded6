const UNDETERMINED_PERMISSION = { status: 'undetermined', granted: false, canAskAgain: true };

const createSubscription = () => ({ remove: jest.fn() });

module.exports = {
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    addNotificationReceivedListener: jest.fn(createSubscription),
    addNotificationResponseReceivedListener: jest.fn(createSubscription),
    addPushTokenListener: jest.fn(createSubscription),
    cancelScheduledNotificationAsync: jest.fn(async () => {}),
    clearLastNotificationResponse: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-push-token' })),
    getLastNotificationResponse: jest.fn(() => null),
    getNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => UNDETERMINED_PERMISSION),
    requestPermissionsAsync: jest.fn(async () => UNDETERMINED_PERMISSION),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
};
