import { formatDateTime, formatHour, formatTime, formatTimeRange, getDateKey } from '../dateTime';

const CHICAGO = 'America/Chicago';

test.each([
    ['2027-03-13T20:00:00Z', '2:00 PM'],
    ['2027-03-15T19:00:00Z', '2:00 PM'],
])('formatTime shows %s as %s across a daylight-saving change', (instant, expectedTime) => {
    expect(formatTime(instant, CHICAGO)).toBe(expectedTime);
});

test.each([
    ['2027-01-11T16:00:00Z', '10 AM'],
    ['2027-01-11T18:00:00Z', 'Noon'],
    ['2027-01-11T06:00:00Z', '12 AM'],
])('formatHour shows %s as %s', (instant, expectedHour) => {
    expect(formatHour(instant, CHICAGO)).toBe(expectedHour);
});

test('formatTimeRange names the period once when both times share it', () => {
    expect(formatTimeRange('2027-01-11T16:15:00Z', '2027-01-11T17:30:00Z', CHICAGO)).toBe(
        '10:15 – 11:30 AM',
    );
});

test('formatTimeRange names both periods when the range spans noon', () => {
    expect(formatTimeRange('2027-01-11T17:00:00Z', '2027-01-11T19:00:00Z', CHICAGO)).toBe(
        '11:00 AM – 1:00 PM',
    );
});

test('formatDateTime uses the date in timeZone', () => {
    expect(formatDateTime('2027-01-12T03:00:00Z', CHICAGO)).toBe('Jan 11, 9:00 PM');
});

test('getDateKey uses the date in timeZone', () => {
    expect(getDateKey('2027-01-11T20:00:00Z', 'Asia/Tokyo')).toBe('2027-01-12');
});
