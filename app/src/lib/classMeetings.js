// A class session is a weekly pattern. A meeting is one dated occurrence of it:
// { classSession, dateKey, startTime, endTime, isCancelled }, with times in epoch milliseconds.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { getWeekdayCode, isDateKeyInRange, shiftDateKey } from './calendarDates';
import { getDateKey, MINUTE_MS } from './dateTime';

// A class remains the next one for this long after it starts, so that a late student gets directions.
const LATE_ARRIVAL_WINDOW_MS = 10 * MINUTE_MS;
const ARRIVAL_MARGIN_MINUTES = 2;

export function hasFixedTime(classSession) {
    return classSession.days.length > 0;
}

export function canGetDirections(classSession) {
    return hasFixedTime(classSession) && classSession.buildingId !== null;
}

function isScheduledOnDate(classSession, term, dateKey) {
    return (
        isDateKeyInRange(dateKey, classSession) &&
        classSession.days.includes(getWeekdayCode(dateKey)) &&
        !term.noClassDates.includes(dateKey)
    );
}

function buildMeeting(classSession, dateKey) {
    const toInstant = time => fromZonedTime(`${dateKey}T${time}`, classSession.timezone).getTime();
    return {
        classSession,
        dateKey,
        startTime: toInstant(classSession.start),
        endTime: toInstant(classSession.end),
        isCancelled: classSession.cancelledDates.includes(dateKey),
    };
}

function compareMeetings(first, second) {
    return first.startTime - second.startTime || first.endTime - second.endTime;
}

/** Returns the meetings of term.classSessions on dateKey, earliest first, with cancelled ones. */
export function listMeetings(term, dateKey) {
    return term.classSessions
        .filter(classSession => isScheduledOnDate(classSession, term, dateKey))
        .map(classSession => buildMeeting(classSession, dateKey))
        .sort(compareMeetings);
}

function findFirstMeetingAfter(classSession, term, earliestStartTime) {
    let dateKey = getDateKey(earliestStartTime, classSession.timezone);
    if (dateKey < classSession.startDate) {
        dateKey = classSession.startDate;
    }
    for (; dateKey <= classSession.endDate; dateKey = shiftDateKey(dateKey, 1)) {
        if (isScheduledOnDate(classSession, term, dateKey)) {
            const meeting = buildMeeting(classSession, dateKey);
            if (!meeting.isCancelled && meeting.startTime > earliestStartTime) {
                return meeting;
            }
        }
    }
    return null;
}

/** Returns the next meeting that takes place in any of terms, or null. */
export function findNextMeeting(terms, currentTime) {
    const earliestStartTime = currentTime - LATE_ARRIVAL_WINDOW_MS;
    const meetings = terms.flatMap(term =>
        term.classSessions
            .filter(hasFixedTime)
            .map(classSession => findFirstMeetingAfter(classSession, term, earliestStartTime)),
    );
    return meetings.filter(Boolean).sort(compareMeetings)[0] ?? null;
}

export function isMeetingInProgress(meeting, currentTime) {
    return (
        !meeting.isCancelled && meeting.startTime <= currentTime && currentTime < meeting.endTime
    );
}

export function getLeaveByTime(meeting, walkingMinutes) {
    return meeting.startTime - (walkingMinutes + ARRIVAL_MARGIN_MINUTES) * MINUTE_MS;
}
