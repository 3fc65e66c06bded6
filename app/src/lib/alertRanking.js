const SEVERITY_ORDER = ['emergency', 'advisory', 'info'];

function appliesToCampus(alert, campusId) {
    return alert.campusId === null || alert.campusId === campusId;
}

/** Sorts by severity, then alerts that apply to campusId first, then newest first. */
export function rankAlerts(alerts, campusId) {
    return [...alerts].sort(
        (first, second) =>
            SEVERITY_ORDER.indexOf(first.severity) - SEVERITY_ORDER.indexOf(second.severity) ||
            appliesToCampus(second, campusId) - appliesToCampus(first, campusId) ||
            Date.parse(second.issuedAt) - Date.parse(first.issuedAt),
    );
}

/** Returns, ranked, every emergency and the advisories that apply to campusId. */
export function selectBannerAlerts(activeAlerts, campusId) {
    const bannerAlerts = activeAlerts.filter(
        alert =>
            alert.severity === 'emergency' ||
            (alert.severity === 'advisory' && appliesToCampus(alert, campusId)),
    );
    return rankAlerts(bannerAlerts, campusId);
}
