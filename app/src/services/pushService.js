import * as Device from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
    canShowNotifications,
    isChannelBlocked,
    subscribeToNotificationTaps,
} from './notifications';

// These ids must match the ones that the server sends in integrations/push_gateway.py.
const EMERGENCY_CHANNEL_ID = 'emergencies';
const DEFAULT_CHANNEL_ID = 'alerts';

const TOKEN_TIMEOUT_MS = 15_000;

async function createAndroidChannels() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(EMERGENCY_CHANNEL_ID, {
        name: 'Emergencies',
        description: 'Immediate threats to safety on any campus, and all-clears',
        importance: Notifications.AndroidImportance.MAX,
        // Alarm audio still sounds when the ringer is muted.
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: [0, 500, 250, 500, 250, 500],
    });
    await Notifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
        name: 'Advisories and information',
        description: 'The campus alerts that you subscribe to',
        importance: Notifications.AndroidImportance.DEFAULT,
    });
}

async function isEmergencyChannelBlocked() {
    if (Platform.OS !== 'android') return false;
    return isChannelBlocked(await Notifications.getNotificationChannelAsync(EMERGENCY_CHANNEL_ID));
}

async function toPermissionStatus(response) {
    if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
    const isBlocked = !canShowNotifications(response) || (await isEmergencyChannelBlocked());
    return isBlocked ? 'denied' : 'granted';
}

/** iOS neither resolves nor rejects the request while it cannot reach APNs. */
function getTokenWithTimeout() {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new Error(`No push token arrived within ${TOKEN_TIMEOUT_MS} ms`)),
            TOKEN_TIMEOUT_MS,
        );
        Notifications.getDevicePushTokenAsync()
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

/**
 * Remote notifications over the operating system's own transport. A permission status is
 * "granted", "undetermined" (the app may ask) or "denied" (only the system settings change it).
 */
export function createPushService() {
    // The app's only handler. Without it, no notification is shown in the foreground.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        async getPermissionStatus() {
            return toPermissionStatus(await Notifications.getPermissionsAsync());
        },

        async requestPermission() {
            // Android 13 shows the permission prompt only once a channel exists.
            await createAndroidChannels();
            return toPermissionStatus(await Notifications.requestPermissionsAsync());
        },

        /** Resolves to {pushToken, platform}, or to null on a simulator. */
        async register() {
            if (!Device.isDevice) return null;
            await createAndroidChannels();
            const { data: pushToken } = await getTokenWithTimeout();
            return { pushToken, platform: Platform.OS };
        },

        /** Calls listener(pushToken) for a new token, and also after each register(). */
        onToken(listener) {
            const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
            return () => subscription.remove();
        },

        /**
         * Calls listener({data, isTapped}) for each alert that arrives in the foreground or is
         * tapped, including the tap that started the app.
         */
        onMessage(listener) {
            const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
                const { data } = request.content;
                if (data?.alertId) listener({ data, isTapped: false });
            });
            const unsubscribeFromTaps = subscribeToNotificationTaps('alertId', data =>
                listener({ data, isTapped: true }),
            );
            return () => {
                subscription.remove();
                unsubscribeFromTaps();
            };
        },
    };
}
