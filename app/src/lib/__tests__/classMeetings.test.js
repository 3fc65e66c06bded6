import {
    buildClassSession,
    buildTerm,
    buildUnscheduledClassSession,
    MONDAY_MORNING,
} from '../../../../dev/testing/scheduleBuilders';
import {
    findNextMeeting,
    getLeaveByTime,
    isMeetingInProgress,
    listMeetings,
} from '../classMeetings';

function buildTermWithClass(classOverrides, termOverrides) {
    return buildTerm({ classSessions: [buildClassSession(classOverrides)], ...termOverrides });
}

describe('listMeetings', () => {
    test.each([
        ['2027-03-08', '2027-03-08T14:00:00-06:00'],
        ['2027-03-15', '2027-03-15T14:00:00-05:00'],
    ])('keeps 14:00 at the campus on %s, around a daylight-saving change', (dateKey, expected) => {
        const [meeting] = listMeetings(
            buildTermWithClass({ start: '14:00', end: '15:00' }),
            dateKey,
        );

        expect(meeting.startTime).toBe(Date.parse(expected));
    });

    test('sorts meetings by start time', () => {
        const earlyClass = buildClassSession({ id: 'early', start: '08:00', end: '09:00' });
        const term = buildTerm({ classSessions: [buildClassSession(), earlyClass] });

        expect(listMeetings(term, '2027-01-11')[0].classSession).toBe(earlyClass);
    });

    test('marks a meeting on a cancelled date', () => {
        const term = buildTermWithClass({ cancelledDates: ['2027-01-11'] });

        expect(listMeetings(term, '2027-01-11')).toMatchObject([{ isCancelled: true }]);
    });
});

describe('findNextMeeting', () => {
    test.each([
        ['returns a later meeting of the same day', {}, {}, '2027-01-11'],
        ['skips a no-class date', {}, { noClassDates: ['2027-01-11'] }, '2027-01-13'],
        ['skips a cancelled meeting', { cancelledDates: ['2027-01-11'] }, {}, '2027-01-13'],
        ['waits for a second-half class to start', { startDate: '2027-03-09' }, {}, '2027-03-10'],
    ])('%s', (_, classOverrides, termOverrides, expectedDateKey) => {
        const term = buildTermWithClass(classOverrides, termOverrides);

        expect(findNextMeeting([term], MONDAY_MORNING).dateKey).toBe(expectedDateKey);
    });

    test.each([
        ['10:24', '2027-01-11'],
        ['10:25', '2027-01-13'],
    ])('at %s returns the 10:15 meeting of %s', (time, expectedDateKey) => {
        const currentTime = Date.parse(`2027-01-11T${time}:00-06:00`);

        expect(findNextMeeting([buildTermWithClass()], currentTime).dateKey).toBe(expectedDateKey);
    });

    test('uses the campus date when it is already the next day in UTC', () => {
        const term = buildTermWithClass({ start: '20:00', end: '21:00' });

        const meeting = findNextMeeting([term], Date.parse('2027-01-11T19:00:00-06:00'));

        expect(meeting.dateKey).toBe('2027-01-11');
    });

    test('compares classes in different time zones by instant', () => {
        const easternClass = buildClassSession({ timezone: 'America/New_York', start: '11:00' });
        const term = buildTerm({ classSessions: [buildClassSession(), easternClass] });

        expect(findNextMeeting([term], MONDAY_MORNING).classSession).toBe(easternClass);
    });

    test('returns null after a first-half class has ended', () => {
        const term = buildTermWithClass({ endDate: '2027-03-05' });

        expect(findNextMeeting([term], Date.parse('2027-03-06T12:00:00Z'))).toBeNull();
    });

    test('returns null when no class has a fixed time', () => {
        const term = buildTerm({ classSessions: [buildUnscheduledClassSession()] });

        expect(findNextMeeting([term], MONDAY_MORNING)).toBeNull();
    });
});

test('isMeetingInProgress includes startTime and excludes endTime', () => {
    const [meeting] = listMeetings(buildTermWithClass(), '2027-01-11');

    expect(isMeetingInProgress(meeting, meeting.startTime)).toBe(true);
    expect(isMeetingInProgress(meeting, meeting.endTime)).toBe(false);
});

test('getLeaveByTime subtracts the walking time and 2 minutes', () => {
    const [meeting] = listMeetings(buildTermWithClass(), '2027-01-11');

    expect(getLeaveByTime(meeting, 7)).toBe(Date.parse('2027-01-11T10:06:00-06:00'));
});
