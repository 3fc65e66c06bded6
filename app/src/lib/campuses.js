import { findById } from './findById';

/** Returns the campus's time zone, or the device's when `campuses` lacks `campusId`. */
export function getCampusTimeZone(campuses, campusId) {
    return (
        findById(campuses, campusId)?.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone
    );
}

export function sortSelectedCampusFirst(campuses, selectedCampusId) {
    return [
        ...campuses.filter(campus => campus.id === selectedCampusId),
        ...campuses.filter(campus => campus.id !== selectedCampusId),
    ];
}
