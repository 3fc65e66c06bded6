import { useMemo } from 'react';

import { findById } from '../lib/findById';
import { toCoordinates } from '../lib/geometry';
import { useCampuses } from './useCampuses';

const CAMPUS_ZOOM = 15.6;

/** Returns the camera for the center of the campus, or null until the campus is known. */
export function useCampusCamera(campusId) {
    const campus = findById(useCampuses().data, campusId);
    return useMemo(
        () => (campus ? { center: toCoordinates(campus), zoom: CAMPUS_ZOOM } : null),
        [campus],
    );
}
