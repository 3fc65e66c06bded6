import {
    buildContentTimestamp,
    buildWeather,
    CONTENT_TEST_TIME,
} from '../../../../dev/testing/contentBuilders';
import { MINUTE_MS } from '../dateTime';
import { getWeatherRefetchDelayMs, isWeatherStale, selectUpcomingHours } from '../weatherFreshness';

const buildAgedWeather = ageMinutes =>
    buildWeather({ fetchedAt: buildContentTimestamp(-ageMinutes) });

test.each([
    [30, false],
    [30.1, true],
])('isWeatherStale at an age of %d minutes is %s', (ageMinutes, expectedResult) => {
    expect(isWeatherStale(buildAgedWeather(ageMinutes), CONTENT_TEST_TIME)).toBe(expectedResult);
});

test('getWeatherRefetchDelayMs waits until the oldest reading is 30 minutes old', () => {
    const readings = [buildAgedWeather(2), buildAgedWeather(12)];

    expect(getWeatherRefetchDelayMs(readings, CONTENT_TEST_TIME)).toBe(18 * MINUTE_MS);
});

test('getWeatherRefetchDelayMs waits 5 minutes when a reading is already stale', () => {
    expect(getWeatherRefetchDelayMs([buildAgedWeather(52)], CONTENT_TEST_TIME)).toBe(5 * MINUTE_MS);
});

test('selectUpcomingHours drops hours that have ended', () => {
    const hours = [-100, -40, 20].map(minuteCount => ({
        time: buildContentTimestamp(minuteCount),
    }));

    expect(selectUpcomingHours(hours, CONTENT_TEST_TIME)).toEqual(hours.slice(1));
});
