import { buildCampusLayerQuery } from '../api/mapQueries';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

export function useCampusLayer(campusId) {
    return useScreenQuery(buildCampusLayerQuery(useApiClient(), campusId));
}
