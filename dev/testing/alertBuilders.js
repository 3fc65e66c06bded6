import { buildTimestamp } from './timestamps';

export const ALERT_CATEGORIES = [
    { id: 'safety', label: 'Safety', severity: 'advisory' },
    { id: 'weather', label: 'Weather', severity: 'advisory' },
    { id: 'it-services', label: 'IT services', severity: 'info' },
];

/** Builds an active emergency for North Campus that was issued two minutes ago. */
export function buildAlert(overrides = {}) {
    const issuedAt = overrides.issuedAt ?? buildTimestamp(-120_000);
    return {
        id: 'gas-leak',
        campusId: 'north',
        severity: 'emergency',
        category: 'safety',
        title: 'Gas leak: avoid Science Hall',
        body: 'Leave Science Hall now and keep at least 300 feet away.',
        issuedAt,
        updatedAt: issuedAt,
        expiresAt: null,
        status: 'active',
        cancellationMessage: null,
        ...overrides,
    };
}

export function buildAdvisory(overrides = {}) {
    return buildAlert({
        id: 'icy-paths',
        severity: 'advisory',
        category: 'weather',
        title: 'Paths are icy',
        body: 'Allow extra time and use the handrails.',
        ...overrides,
    });
}

/** Builds the data of the notification that the server sends for alert. */
export function buildPushData({ id, body, cancellationMessage, ...fields }) {
    return { ...fields, alertId: id, body: cancellationMessage ?? body };
}
