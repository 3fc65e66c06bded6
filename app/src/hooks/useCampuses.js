import { buildCampusListQuery } from '../api/campusQueries';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

export function useCampuses() {
    return useScreenQuery(buildCampusListQuery(useApiClient()));
}
