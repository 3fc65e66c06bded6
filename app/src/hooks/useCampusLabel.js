import { useCampuses } from './useCampuses';

/** Returns a function that names the campus of an alert or contact, where null means all. */
export function useCampusLabel() {
    const { data: campuses = [] } = useCampuses();
    return campusId =>
        campusId === null
            ? 'All campuses'
            : (campuses.find(campus => campus.id === campusId)?.name ?? campusId);
}
