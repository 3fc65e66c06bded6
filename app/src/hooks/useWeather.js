import { buildWeatherQuery } from '../api/weatherQueries';
import { useServerClockStore } from '../stores/serverClockStore';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

/** Returns the query of every campus's weather. A campus with no reading is absent from it. */
export function useWeather() {
    const clockOffsetMs = useServerClockStore(clock => clock.offsetMs);
    return useScreenQuery(buildWeatherQuery(useApiClient(), clockOffsetMs));
}
