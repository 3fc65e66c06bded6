import { findById } from '../lib/findById';
import { useCampuses } from './useCampuses';

/** Returns a function that names the campus of an alert or contact, where null means all. */
export function useCampusLabel() {
    const { data: campuses } = useCampuses();
    return campusId =>
        campusId === null ? 'All campuses' : (findById(campuses, campusId)?.name ?? campusId);
}
