import { HOUR_MS, MINUTE_MS } from './dateTime';

const MAX_WEATHER_AGE_MS = 30 * MINUTE_MS;
const STALE_RETRY_DELAY_MS = 5 * MINUTE_MS;

export function isWeatherStale(weather, currentTime) {
    return currentTime - Date.parse(weather.fetchedAt) > MAX_WEATHER_AGE_MS;
}

/**
 * Returns the delay from `responseTime` until the oldest reading becomes stale. A response that is
 * empty or already stale gets a fixed delay, which prevents a refetch loop.
 */
export function getWeatherRefetchDelayMs(readings, responseTime) {
    if (readings.length === 0) {
        return STALE_RETRY_DELAY_MS;
    }
    const oldestTime = Math.min(...readings.map(weather => Date.parse(weather.fetchedAt)));
    const remainingMs = oldestTime + MAX_WEATHER_AGE_MS - responseTime;
    return remainingMs > 0 ? remainingMs : STALE_RETRY_DELAY_MS;
}

/** Returns the forecast hours that have not ended, since a cached forecast includes past ones. */
export function selectUpcomingHours(hourlyForecast, currentTime) {
    return hourlyForecast.filter(hour => Date.parse(hour.time) + HOUR_MS > currentTime);
}
