import { getCampusTimeZone } from '../lib/campuses';
import { useCampuses } from './useCampuses';

export function useCampusTimeZone(campusId) {
    return getCampusTimeZone(useCampuses().data, campusId);
}
