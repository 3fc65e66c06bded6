import { z } from 'zod';

import { MINUTE_MS } from './dateTime';

// Longer than any cache between the database and the app, plus one request timeout.
const LIST_LAG_MS = MINUTE_MS;

const zTimestamp = z.iso.datetime({ offset: true });

const zPushData = z.object({
    alertId: z.string(),
    campusId: z.string().nullable().default(null),
    severity: z.enum(['emergency', 'advisory', 'info']),
    category: z.string(),
    title: z.string(),
    body: z.string(),
    status: z.enum(['active', 'cancelled']),
    issuedAt: zTimestamp,
    updatedAt: zTimestamp,
    expiresAt: zTimestamp.nullable().default(null),
});

/** Builds an alert from a notification's data, or returns null when the data is invalid. */
export function parsePushedAlert(data) {
    const result = zPushData.safeParse(data);
    if (!result.success) return null;
    const { alertId, body, ...fields } = result.data;
    // The text of an all-clear is the cancellation message, not the alert's own body.
    return fields.status === 'cancelled'
        ? { ...fields, id: alertId, body: '', cancellationMessage: body }
        : { ...fields, id: alertId, body, cancellationMessage: null };
}

/** Keeps the latest version of each alert. For equal versions, the earlier element wins. */
export function selectLatestVersions(alerts) {
    const alertsById = new Map();
    for (const alert of alerts) {
        const knownAlert = alertsById.get(alert.id);
        if (!knownAlert || Date.parse(alert.updatedAt) > Date.parse(knownAlert.updatedAt)) {
            alertsById.set(alert.id, alert);
        }
    }
    return [...alertsById.values()];
}

/** A list fetched well after a push overrules it. Both times are in ms on the device's clock. */
export function isPushSuperseded({ receivedAt }, listFetchedAt) {
    return listFetchedAt >= receivedAt + LIST_LAG_MS;
}

/** Adds the alerts of receivedPushes that listedAlerts may not reflect yet. */
export function mergePushedAlerts(listedAlerts, listFetchedAt, receivedPushes) {
    const pushedAlerts = receivedPushes
        .filter(receivedPush => !isPushSuperseded(receivedPush, listFetchedAt))
        .map(({ alert }) => alert);
    return selectLatestVersions([...listedAlerts, ...pushedAlerts]);
}
