export function createFakeReminderService() {
    const notificationsById = new Map();
    const tapListeners = new Set();
    let isPermitted = true;

    return {
        requestPermission: async () => isPermitted,
        async scheduleNotification(notification) {
            notificationsById.set(notification.notificationId, notification);
        },
        async cancelNotification(notificationId) {
            notificationsById.delete(notificationId);
        },
        onNotificationTap(listener) {
            tapListeners.add(listener);
            return () => tapListeners.delete(listener);
        },

        listNotifications: () => [...notificationsById.values()],
        setPermitted(value) {
            isPermitted = value;
        },
        tapNotification(eventId) {
            tapListeners.forEach(listener => listener(eventId));
        },
    };
}
