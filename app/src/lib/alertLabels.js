export const SEVERITY_LABELS = {
    emergency: 'Emergency',
    advisory: 'Advisory',
    info: 'Information',
};

/** Returns how an alert ended, given that it is no longer active. */
export function getEndLabel(alert) {
    if (alert.status !== 'cancelled') return 'Expired';
    return alert.severity === 'emergency' ? 'All clear' : 'Cancelled';
}
