export function createFakeReminderService() {
    const notificationsById = new Map();
    const tapListeners = new Set();
    let isPermitted = true;
    // As on a device, a tap that precedes the first listener is delivered when it subscribes.
    let launchEventId = null;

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
            if (launchEventId) {
                listener(launchEventId);
                launchEventId = null;
            }
            return () => tapListeners.delete(listener);
        },

        listNotifications: () => [...notificationsById.values()],
        setPermitted(value) {
            isPermitted = value;
        },
        tapNotification(eventId) {
            launchEventId = tapListeners.size === 0 ? eventId : null;
            tapListeners.forEach(listener => listener(eventId));
        },
    };
}
