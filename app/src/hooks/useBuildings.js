import { buildBuildingsQuery } from '../api/mapQueries';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

/** Returns the query for the buildings of all campuses. */
export function useBuildings() {
    return useScreenQuery(buildBuildingsQuery(useApiClient()));
}
