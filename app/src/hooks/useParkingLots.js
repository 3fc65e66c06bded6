import { buildParkingLotsQuery } from '../api/mapQueries';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

/** Returns the query for the parking lots of all campuses. */
export function useParkingLots() {
    return useScreenQuery(buildParkingLotsQuery(useApiClient()));
}
