import { findById } from '../lib/findById';
import { useCampuses } from './useCampuses';
import { useSelectedCampusId } from './useSelectedCampusId';

/** Returns a function from a campus id to its name, or to undefined for the selected campus. */
export function useOtherCampusName() {
    const selectedCampusId = useSelectedCampusId();
    const { data: campuses } = useCampuses();
    return campusId =>
        campusId === selectedCampusId ? undefined : findById(campuses, campusId)?.name;
}
