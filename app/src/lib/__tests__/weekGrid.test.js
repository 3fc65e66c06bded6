import { buildClassSession, buildTerm } from '../../../../dev/testing/scheduleBuilders';
import { getHourRange, getInitialDateKey, layOutMeetings, listVisibleDateKeys } from '../weekGrid';

function buildMeetings(...timeRanges) {
    return timeRanges.map(([start, end]) => ({ classSession: buildClassSession({ start, end }) }));
}

function listLanes(...timeRanges) {
    return layOutMeetings(buildMeetings(...timeRanges)).map(
        ({ laneIndex, laneCount }) => `${laneIndex + 1} of ${laneCount}`,
    );
}

test.each([
    [['MO'], '2027-01-15'],
    [['MO', 'SA'], '2027-01-16'],
    [['SU'], '2027-01-17'],
])('listVisibleDateKeys for classes on %j ends on %s', (days, expectedDateKey) => {
    const dateKeys = listVisibleDateKeys('2027-01-13', [buildClassSession({ days })]);

    expect([dateKeys[0], dateKeys.at(-1)]).toEqual(['2027-01-11', expectedDateKey]);
});

test.each([
    ['today during the term', '2027-01-13', '2027-01-13'],
    ['the first day before the term', '2026-12-20', '2027-01-11'],
    ['the last day after the term', '2027-06-01', '2027-04-30'],
    ['Monday on a weekend without classes', '2027-01-16', '2027-01-18'],
])('getInitialDateKey returns %s', (_, todayKey, expectedDateKey) => {
    const term = buildTerm({ classSessions: [buildClassSession()] });

    expect(getInitialDateKey(term, todayKey)).toBe(expectedDateKey);
});

test('getHourRange extends the working day to early and late meetings', () => {
    const meetings = buildMeetings(['07:30', '08:20'], ['18:00', '20:45']);

    expect(getHourRange(meetings)).toEqual({ startHour: 7, endHour: 21 });
});

describe('layOutMeetings', () => {
    test('gives back-to-back meetings the full width', () => {
        expect(listLanes(['09:00', '10:00'], ['10:00', '11:00'])).toEqual(['1 of 1', '1 of 1']);
    });

    test('puts overlapping meetings in separate lanes', () => {
        expect(listLanes(['09:00', '10:30'], ['10:00', '11:00'])).toEqual(['1 of 2', '2 of 2']);
    });

    test('reuses a lane after its meeting has ended', () => {
        const lanes = listLanes(['09:00', '12:00'], ['09:30', '10:30'], ['11:00', '11:50']);

        expect(lanes).toEqual(['1 of 2', '2 of 2', '2 of 2']);
    });
});
