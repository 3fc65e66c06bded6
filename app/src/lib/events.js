import { formatDateKey, shiftDateKey } from './calendarDates';
import { DAY_MS, formatShortDate, formatTime, formatTimeRange, getDateKey } from './dateTime';
import { joinDetails } from './text';

export function hasEventEnded(event, currentTime) {
    return Date.parse(event.end) <= currentTime;
}

/** Matches only the API's own answer, not a 404 from a proxy or a captive portal. */
export function isEventRemovedError(error) {
    return error?.code === 'event_not_found';
}

/** `end` is exclusive, so an event that ends at midnight does not include the next day. */
function getLastInstant({ start, end }) {
    return Math.max(Date.parse(start), Date.parse(end) - 1);
}

function isMultiDayEvent(event, timeZone) {
    return getDateKey(event.start, timeZone) !== getDateKey(getLastInstant(event), timeZone);
}

/** Returns the date that an event is listed under, which is today for one in progress. */
function getListedDateKey(event, timeZone, currentTime) {
    return getDateKey(Math.max(Date.parse(event.start), currentTime), timeZone);
}

function getRelativeDayName(dateKey, todayDateKey) {
    if (dateKey === todayDateKey) {
        return 'Today';
    }
    return dateKey === shiftDateKey(todayDateKey, 1) ? 'Tomorrow' : null;
}

/** Returns "Today", "Tomorrow" or, for example, "Thu, Jan 14". */
export function formatEventDay(event, timeZone, currentTime) {
    const dateKey = getListedDateKey(event, timeZone, currentTime);
    return (
        getRelativeDayName(dateKey, getDateKey(currentTime, timeZone)) ??
        formatDateKey(dateKey, 'EEE, MMM d')
    );
}

/** Returns "Ended", "Happening now", "Today", "Tomorrow" or, for example, "In 3 days". */
export function formatEventStatus(event, timeZone, currentTime) {
    if (Date.parse(event.start) <= currentTime) {
        return hasEventEnded(event, currentTime) ? 'Ended' : 'Happening now';
    }
    const dateKey = getDateKey(event.start, timeZone);
    const todayDateKey = getDateKey(currentTime, timeZone);
    const dayCount = (Date.parse(dateKey) - Date.parse(todayDateKey)) / DAY_MS;
    return getRelativeDayName(dateKey, todayDateKey) ?? `In ${dayCount} days`;
}

/** Returns, for example, "Until Fri, Jan 15", or null for an event within one day. */
export function formatEventContinuation(event, timeZone) {
    return isMultiDayEvent(event, timeZone)
        ? `Until ${formatShortDate(getLastInstant(event), timeZone)}`
        : null;
}

/** Returns the two lines of an event's time tile, such as ["7:30", "PM"]. */
export function getEventTimeLines(event, timeZone, currentTime) {
    if (event.isAllDay) {
        return ['All', 'day'];
    }
    return Date.parse(event.start) <= currentTime
        ? ['On', 'now']
        : formatTime(event.start, timeZone).split(' ');
}

/** Returns the `dates` and `times` lines of the event screen. */
export function describeEventSchedule(event, timeZone) {
    const startDate = formatShortDate(event.start, timeZone);
    if (!isMultiDayEvent(event, timeZone)) {
        const times = event.isAllDay
            ? 'All day'
            : formatTimeRange(event.start, event.end, timeZone);
        return { dates: startDate, times };
    }
    if (event.isAllDay) {
        return {
            dates: `${startDate} – ${formatShortDate(getLastInstant(event), timeZone)}`,
            times: 'All day',
        };
    }
    return {
        dates: `${startDate} – ${formatShortDate(event.end, timeZone)}`,
        times: `Starts ${formatTime(event.start, timeZone)}, ends ${formatTime(event.end, timeZone)}`,
    };
}

/**
 * Groups `events` by their date in `getTimeZone(campusId)`. Returns flat list rows: a heading,
 * then that date's events.
 */
export function buildEventRows(events, getTimeZone, currentTime) {
    const groupsByDateKey = new Map();
    for (const event of events) {
        const timeZone = getTimeZone(event.campusId);
        const dateKey = getListedDateKey(event, timeZone, currentTime);
        if (!groupsByDateKey.has(dateKey)) {
            const dayName = getRelativeDayName(dateKey, getDateKey(currentTime, timeZone));
            const title = joinDetails([dayName, formatDateKey(dateKey, 'EEE, MMM d')]);
            groupsByDateKey.set(dateKey, { title, events: [] });
        }
        groupsByDateKey.get(dateKey).events.push(event);
    }

    return [...groupsByDateKey.keys()].sort().flatMap(dateKey => {
        const group = groupsByDateKey.get(dateKey);
        const eventRows = group.events.map((event, index) => ({
            type: 'event',
            key: `event:${event.id}`,
            event,
            isFirst: index === 0,
            isLast: index === group.events.length - 1,
        }));
        return [{ type: 'heading', key: `date:${dateKey}`, title: group.title }, ...eventRows];
    });
}
