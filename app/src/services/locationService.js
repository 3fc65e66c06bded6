import * as Location from 'expo-location';

const WATCH_OPTIONS = {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    // Android would otherwise show its location settings dialog each time a watch starts.
    mayShowUserSettingsDialog: false,
};
const NEW_FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
const RECENT_FIX_OPTIONS = { maxAge: 30_000, requiredAccuracy: 50 };

function toPermission({ status, canAskAgain }) {
    return { status, canAskAgain };
}

function toFix({ coords }) {
    return {
        coordinates: [coords.longitude, coords.latitude],
        accuracyM: coords.accuracy ?? Infinity,
    };
}

/**
 * A permission is `{ status: 'granted' | 'denied' | 'undetermined', canAskAgain }`, and a fix is
 * `{ coordinates, accuracyM }`.
 */
export function createLocationService() {
    return {
        getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
        requestPermission: async () =>
            toPermission(await Location.requestForegroundPermissionsAsync()),
        // A new fix can take seconds, so a recent one is used when the system has it.
        getCurrentFix: async () =>
            toFix(
                (await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS)) ??
                    (await Location.getCurrentPositionAsync(NEW_FIX_OPTIONS)),
            ),
        /** Resolves to a subscription with `remove()`. Rejects without permission. */
        watchFixes: onFix =>
            Location.watchPositionAsync(WATCH_OPTIONS, location => onFix(toFix(location))),
    };
}
