import { buildClassSession } from '../../../../dev/testing/scheduleBuilders';
import { formatClassLocation, formatLastUpdated, formatMeetingStart } from '../classSessionText';

const START_TIME = Date.parse('2027-01-13T10:15:00-06:00');

test.each([
    ['2027-01-13T10:15', 'started'],
    ['2027-01-13T09:41', 'in 34 min'],
    ['2027-01-13T09:15', 'today'],
    ['2027-01-12T23:00', 'tomorrow'],
    ['2027-01-11T12:00', 'Wed, Jan 13'],
])('formatMeetingStart at %s returns "%s"', (campusTime, expectedText) => {
    const meeting = {
        classSession: buildClassSession(),
        dateKey: '2027-01-13',
        startTime: START_TIME,
    };

    expect(formatMeetingStart(meeting, Date.parse(`${campusTime}:00-06:00`))).toBe(expectedText);
});

test.each([
    ['2027-01-13T09:40:00-06:00', 'Last updated 09:40 AM'],
    ['2027-01-12T21:05:00-06:00', 'Last updated 09:05 PM, Jan 12'],
])('formatLastUpdated for %s returns "%s"', (updatedAt, expectedText) => {
    const text = formatLastUpdated(Date.parse(updatedAt), START_TIME, 'America/Chicago');

    expect(text).toBe(expectedText);
});

test.each([
    ['Science Hall', '204', 'Science Hall 204'],
    [null, 'Online', 'Online'],
    [null, '', 'Room to be announced'],
])('formatClassLocation of %s and "%s" returns "%s"', (buildingName, room, expectedText) => {
    expect(formatClassLocation({ buildingName, room })).toBe(expectedText);
});
