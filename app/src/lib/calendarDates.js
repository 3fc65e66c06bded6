// Arithmetic on date keys ("2027-01-11"). A date key names a calendar day, not an instant, so the
// results do not depend on the device's time zone.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

export function formatDateKey(dateKey, pattern) {
    return format(parseISO(dateKey), pattern);
}

export function shiftDateKey(dateKey, dayCount) {
    return format(addDays(parseISO(dateKey), dayCount), 'yyyy-MM-dd');
}

export function getWeekdayCode(dateKey) {
    return WEEKDAY_CODES[getISODay(parseISO(dateKey)) - 1];
}

/** Returns the seven date keys of the week that contains dateKey, Monday first. */
export function listWeekDateKeys(dateKey) {
    const weekdayIndex = WEEKDAY_CODES.indexOf(getWeekdayCode(dateKey));
    return WEEKDAY_CODES.map((_, index) => shiftDateKey(dateKey, index - weekdayIndex));
}

export function isDateKeyInRange(dateKey, { startDate, endDate }) {
    return startDate <= dateKey && dateKey <= endDate;
}

export function clampDateKey(dateKey, { startDate, endDate }) {
    if (dateKey < startDate) {
        return startDate;
    }
    return dateKey > endDate ? endDate : dateKey;
}

/** Formats an inclusive range: "Jan 11 – 15", or "Jan 29 – Feb 2" across months. */
export function formatDateKeyRange(startDate, endDate) {
    if (startDate === endDate) {
        return formatDateKey(startDate, 'MMM d');
    }
    const isSameMonth = formatDateKey(startDate, 'yyyy-MM') === formatDateKey(endDate, 'yyyy-MM');
    const endPattern = isSameMonth ? 'd' : 'MMM d';
    return `${formatDateKey(startDate, 'MMM d')} – ${formatDateKey(endDate, endPattern)}`;
}
