import { useMemo } from 'react';
import { toCoordinates } from '../lib/geometry';
import { useCampuses } from './useCampuses';
import { findById } from '../lib/findById';

const CAMPUS_ZOOM = 15.6;

/** Returns the camera for the center of the campus, or null until the campus is known. */
export function useCampusCamera(campusId) {
    const campus = findById(useCampuses().data, campusId);
    return useMemo(
        () => (campus ? { center: toCoordinates(campus), zoom: CAMPUS_ZOOM } : null),
        [campus],
    );
}
