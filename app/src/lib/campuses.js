/** `campuses` is undefined until the campus list has loaded. */
export function findCampus(campuses, campusId) {
    return campuses?.find(campus => campus.id === campusId);
}

/** Returns the campus's time zone, or the device's when `campuses` lacks `campusId`. */
export function getCampusTimeZone(campuses, campusId) {
    return (
        findCampus(campuses, campusId)?.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone
    );
}

export function sortSelectedCampusFirst(campuses, selectedCampusId) {
    return [
        ...campuses.filter(campus => campus.id === selectedCampusId),
        ...campuses.filter(campus => campus.id !== selectedCampusId),
    ];
}
