import { CAMPUSES } from '../../../../dev/testing/campuses';
import { buildEvent, CONTENT_TEST_TIME } from '../../../../dev/testing/contentBuilders';
import { getCampusTimeZone } from '../campuses';
import {
    buildEventRows,
    describeEventSchedule,
    formatEventStatus,
    getEventTimeLines,
} from '../events';

const CHICAGO = 'America/Chicago';

function listRowTitles(events) {
    const getTimeZone = campusId => getCampusTimeZone(CAMPUSES, campusId);
    return buildEventRows(events, getTimeZone, CONTENT_TEST_TIME).map(
        row => row.title ?? row.event.title,
    );
}

test("buildEventRows groups simultaneous events by each campus's own date", () => {
    const times = { start: '2027-01-12T05:30:00Z', end: '2027-01-12T05:45:00Z' };
    const events = [
        buildEvent({ id: 'swim', title: 'Swim', campusId: 'harbor', ...times }),
        buildEvent({ id: 'stars', title: 'Stars', campusId: 'north', ...times }),
    ];

    expect(listRowTitles(events)).toEqual([
        'Today · Mon, Jan 11',
        'Stars',
        'Tomorrow · Tue, Jan 12',
        'Swim',
    ]);
});

test('buildEventRows lists a multi-day event in progress under today', () => {
    const event = buildEvent({ start: '2027-01-08T15:00:00Z', end: '2027-01-15T23:00:00Z' });

    expect(listRowTitles([event])).toEqual(['Today · Mon, Jan 11', 'Spring club fair']);
});

test.each([
    ['one day', '2027-01-13T06:00:00Z', 'Tue, Jan 12'],
    ['three days', '2027-01-15T06:00:00Z', 'Tue, Jan 12 – Thu, Jan 14'],
])('describeEventSchedule excludes the end of an all-day event of %s', (_, end, expectedDates) => {
    const event = buildEvent({ isAllDay: true, start: '2027-01-12T06:00:00Z', end });

    expect(describeEventSchedule(event, CHICAGO)).toEqual({
        dates: expectedDates,
        times: 'All day',
    });
});

test('describeEventSchedule gives both dates and times for an overnight event', () => {
    const event = buildEvent({ start: '2027-01-16T00:00:00Z', end: '2027-01-17T18:00:00Z' });

    expect(describeEventSchedule(event, CHICAGO)).toEqual({
        dates: 'Fri, Jan 15 – Sun, Jan 17',
        times: 'Starts 6:00 PM, ends 12:00 PM',
    });
});

test.each([
    [{}, ['12:00', 'PM']],
    [{ isAllDay: true }, ['All', 'day']],
    [{ start: '2027-01-11T15:00:00Z' }, ['On', 'now']],
])('getEventTimeLines for %j returns %j', (overrides, expectedLines) => {
    expect(getEventTimeLines(buildEvent(overrides), CHICAGO, CONTENT_TEST_TIME)).toEqual(
        expectedLines,
    );
});

test.each([
    ['2027-01-08T15:00:00Z', 'In 3 days'],
    ['2027-01-11T05:59:00Z', 'Tomorrow'],
    ['2027-01-11T06:00:00Z', 'Today'],
    ['2027-01-11T18:00:00Z', 'Happening now'],
    ['2027-01-11T20:00:00Z', 'Ended'],
])('formatEventStatus at %s returns "%s"', (currentTime, expectedStatus) => {
    expect(formatEventStatus(buildEvent(), CHICAGO, Date.parse(currentTime))).toBe(expectedStatus);
});
