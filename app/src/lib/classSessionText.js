import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { formatDateKey, shiftDateKey } from './calendarDates';
import { getLeaveByTime, hasFixedTime } from './classMeetings';
import { formatHour, formatTime, formatTimeRange, getDateKey, MINUTE_MS } from './dateTime';
import { joinDetails } from './text';

const WEEKDAY_NAMES = {
    MO: 'Mon',
    TU: 'Tue',
    WE: 'Wed',
    TH: 'Thu',
    FR: 'Fri',
    SA: 'Sat',
    SU: 'Sun',
};

// Class times are already wall-clock times at the campus, so they are formatted without conversion.
function toUtcInstant(time) {
    return `1970-01-01T${time}:00Z`;
}

export function formatClassTime(time) {
    return formatTime(toUtcInstant(time), 'UTC');
}

export function formatGridHour(hour) {
    return formatHour(Date.UTC(1970, 0, 1, hour), 'UTC');
}

export function formatClassTimeRange({ start, end }) {
    return formatTimeRange(toUtcInstant(start), toUtcInstant(end), 'UTC');
}

/** "Mon, Wed · 10:15 – 11:30 AM" */
export function formatMeetingPattern(classSession) {
    if (!hasFixedTime(classSession)) {
        return 'No fixed time';
    }
    const dayNames = classSession.days.map(day => WEEKDAY_NAMES[day]).join(', ');
    return joinDetails([dayNames, formatClassTimeRange(classSession)]);
}

/** "CHEM 231 · Section 002" */
export function formatCourseSection({ courseCode, section }) {
    return joinDetails([courseCode, section && `Section ${section}`]);
}

/** "Science Hall 204", or "" when neither part is known. */
export function formatRoom(buildingName, room) {
    return [buildingName, room].filter(Boolean).join(' ');
}

export function formatClassLocation({ buildingName, room }) {
    return formatRoom(buildingName, room) || 'Room to be announced';
}

/** The screen reader's label of a meeting. */
export function describeMeeting({ classSession, dateKey, isCancelled }) {
    return [
        isCancelled && 'Cancelled',
        classSession.title,
        formatCourseSection(classSession),
        formatDateKey(dateKey, 'EEEE'),
        formatClassTimeRange(classSession),
        formatClassLocation(classSession),
    ]
        .filter(Boolean)
        .join(', ');
}

/** "in 34 min", "today", "tomorrow" or "Mon, Jan 18", by the calendar of the class's campus. */
export function formatMeetingStart(meeting, currentTime) {
    const remainingMinutes = Math.ceil((meeting.startTime - currentTime) / MINUTE_MS);
    if (remainingMinutes <= 0) {
        return 'started';
    }
    if (remainingMinutes < 60) {
        return `in ${remainingMinutes} min`;
    }
    const todayKey = getDateKey(currentTime, meeting.classSession.timezone);
    if (meeting.dateKey === todayKey) {
        return 'today';
    }
    return meeting.dateKey === shiftDateKey(todayKey, 1)
        ? 'tomorrow'
        : formatDateKey(meeting.dateKey, 'EEE, MMM d');
}

export function formatLeaveBy(meeting, walkingMinutes, currentTime) {
    const leaveByTime = getLeaveByTime(meeting, walkingMinutes);
    return leaveByTime <= currentTime
        ? 'Leave now'
        : `Leave by ${formatTime(leaveByTime, meeting.classSession.timezone)}`;
}

/** "Last updated 09:40 AM", followed by the date when that is not today. */
export function formatLastUpdated(updateTime, currentTime, timeZone) {
    const isToday = getDateKey(updateTime, timeZone) === getDateKey(currentTime, timeZone);
    const pattern = isToday ? 'hh:mm a' : 'hh:mm a, MMM d';
    return `Last updated ${formatInTimeZone(updateTime, timeZone, pattern)}`;
}
