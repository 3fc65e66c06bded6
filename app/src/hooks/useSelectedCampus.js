import { findById } from '../lib/findById';
import { useCampuses } from './useCampuses';
import { useSelectedCampusId } from './useSelectedCampusId';

/** Returns the selected campus, or undefined until the campus list has loaded. */
export function useSelectedCampus() {
    const campusId = useSelectedCampusId();
    return findById(useCampuses().data, campusId);
}
