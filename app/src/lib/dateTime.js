import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

// In this module, an `instant` is a Date, epoch milliseconds or an ISO 8601 timestamp.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns, for example, "9:42 AM". */
export function formatTime(instant, timeZone) {
    return formatInTimeZone(instant, timeZone, 'h:mm a');
}

/** Returns, for example, "10 AM" or "Noon". */
export function formatHour(instant, timeZone) {
    const hour = formatInTimeZone(instant, timeZone, 'h a');
    return hour === '12 PM' ? 'Noon' : hour;
}

/** Returns, for example, "10:15 – 11:30 AM" or "11:00 AM – 1:00 PM". */
export function formatTimeRange(start, end, timeZone) {
    const isSamePeriod =
        formatInTimeZone(start, timeZone, 'a') === formatInTimeZone(end, timeZone, 'a');
    const startTime = formatInTimeZone(start, timeZone, isSamePeriod ? 'h:mm' : 'h:mm a');
    return `${startTime} – ${formatTime(end, timeZone)}`;
}

/** Returns, for example, "Mon, Jan 11". */
export function formatShortDate(instant, timeZone) {
    return formatInTimeZone(instant, timeZone, 'EEE, MMM d');
}

/** Returns, for example, "January 11, 2027". */
export function formatLongDate(instant, timeZone) {
    return formatInTimeZone(instant, timeZone, 'MMMM d, yyyy');
}

/** Returns, for example, "Jan 11, 9:42 AM". */
export function formatDateTime(instant, timeZone) {
    return formatInTimeZone(instant, timeZone, 'MMM d, h:mm a');
}

/** Returns the calendar date in `timeZone` as "yyyy-MM-dd", which sorts chronologically. */
export function getDateKey(instant, timeZone) {
    return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}
