import { DAY_MS } from './dateTime';

// Repeating an unchanged registration restores one that the server has lost. It is rare so that
// opening the app during an emergency seldom writes to the database.
const RENEWAL_INTERVAL_MS = 7 * DAY_MS;

/** Returns whether the acknowledged registration holds this pushToken and these subscriptions. */
export function isRegistrationCurrent(registration, { pushToken, subscriptions }) {
    return (
        registration !== null &&
        registration.pushToken === pushToken &&
        JSON.stringify(registration.subscriptions) === JSON.stringify(subscriptions ?? [])
    );
}

export function needsRegistration(registration, settings, currentTime) {
    return (
        !isRegistrationCurrent(registration, settings) ||
        Math.abs(currentTime - registration.savedAt) >= RENEWAL_INTERVAL_MS
    );
}
