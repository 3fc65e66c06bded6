import { DAY_MS } from './dateTime';

const HISTORY_DURATION_MS = 30 * DAY_MS;

/** Returns "active", "expired" or "cancelled". The server's status may predate expiresAt. */
export function getAlertStatus(alert, currentTime) {
    const hasExpired = alert.expiresAt !== null && Date.parse(alert.expiresAt) <= currentTime;
    return alert.status === 'active' && hasExpired ? 'expired' : alert.status;
}

/** Returns the time in ms at which an alert that is no longer active ended. */
export function getAlertEndTime(alert) {
    const cancelledAt = alert.status === 'cancelled' ? alert.updatedAt : null;
    const endTimes = [cancelledAt, alert.expiresAt].filter(Boolean).map(Date.parse);
    return Math.min(...endTimes);
}

export function selectActiveAlerts(alerts, currentTime) {
    return alerts.filter(alert => getAlertStatus(alert, currentTime) === 'active');
}

/** Returns the alerts that ended in the last 30 days, most recently ended first. */
export function selectAlertHistory(alerts, currentTime) {
    return alerts
        .filter(alert => getAlertStatus(alert, currentTime) !== 'active')
        .filter(alert => currentTime - getAlertEndTime(alert) <= HISTORY_DURATION_MS)
        .sort((first, second) => getAlertEndTime(second) - getAlertEndTime(first));
}

/** Returns the earliest expiresAt after currentTime in ms, or null. */
export function findNextExpiryTime(alerts, currentTime) {
    const expiryTimes = selectActiveAlerts(alerts, currentTime)
        .filter(alert => alert.expiresAt !== null)
        .map(alert => Date.parse(alert.expiresAt));
    return expiryTimes.length > 0 ? Math.min(...expiryTimes) : null;
}
