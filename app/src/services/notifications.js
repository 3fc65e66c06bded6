// The parts of expo-notifications that pushService and reminderService share.
import * as Notifications from 'expo-notifications';

/** Android reports `granted` with a denied `status` when the app's notifications are switched off. */
export function canShowNotifications({ granted, status }) {
    return granted && status !== 'denied';
}

export function isChannelBlocked(channel) {
    return channel?.importance === Notifications.AndroidImportance.NONE;
}

/**
 * Calls `listener(data)` for each tapped notification whose data has the field `idField`,
 * including the tap that started the app. Returns the function that unsubscribes.
 */
export function subscribeToNotificationTaps(idField, listener) {
    function handleResponse(response) {
        const data = response?.notification.request.content.data;
        if (data?.[idField]) {
            Notifications.clearLastNotificationResponse();
            listener(data);
        }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
}
