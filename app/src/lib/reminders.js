import { formatDateTime, formatShortDate, MINUTE_MS } from './dateTime';
import { hasEventEnded } from './events';
import { joinDetails } from './text';

export const REMINDER_LEAD_MINUTES = [10, 30, 60];

// iOS rejects a date trigger that is not in the future.
const IMMEDIATE_DELAY_MS = 5000;
const COPIED_EVENT_FIELDS = ['title', 'start', 'end', 'location', 'campusId', 'isAllDay'];

export function formatLeadTime(minutesBefore) {
    return minutesBefore === 60 ? '1 hour' : `${minutesBefore} minutes`;
}

function getReminderTime(event, minutesBefore) {
    return Date.parse(event.start) - minutesBefore * MINUTE_MS;
}

export function hasLeadTimePassed(event, minutesBefore, currentTime) {
    return getReminderTime(event, minutesBefore) <= currentTime;
}

/**
 * `notificationId` derives from the event, so scheduling again replaces the earlier notification.
 * `event` is a copy that keeps the reminder readable after the cache is cleared.
 */
export function buildReminder(event, minutesBefore) {
    return {
        eventId: event.id,
        minutesBefore,
        notificationId: `event-reminder:${event.id}`,
        event: Object.fromEntries(COPIED_EVENT_FIELDS.map(field => [field, event[field]])),
        isUnavailable: false,
    };
}

export function isReminderOutdated(reminder, event) {
    return COPIED_EVENT_FIELDS.some(field => reminder.event[field] !== event[field]);
}

function buildNotification({ notificationId, eventId, event }, startText, time) {
    return {
        notificationId,
        eventId,
        title: event.title,
        body: joinDetails([startText, event.location]),
        time,
    };
}

export function buildReminderNotification(reminder) {
    const { event, minutesBefore } = reminder;
    return buildNotification(
        reminder,
        `Starts in ${formatLeadTime(minutesBefore)}`,
        getReminderTime(event, minutesBefore),
    );
}

/**
 * Returns the notification for `reminder` after its event changed, or null when none is due. An
 * event that moved to within the lead time notifies at once.
 */
export function buildUpdatedNotification(reminder, previousStart, currentTime) {
    const { event, minutesBefore } = reminder;
    if (!hasLeadTimePassed(event, minutesBefore, currentTime)) {
        return buildReminderNotification(reminder);
    }
    if (event.start !== previousStart && Date.parse(event.start) > currentTime) {
        return buildNotification(
            reminder,
            'Rescheduled, starts soon',
            currentTime + IMMEDIATE_DELAY_MS,
        );
    }
    return null;
}

export function isReminderActive({ event, isUnavailable }, currentTime) {
    return !isUnavailable && !hasEventEnded(event, currentTime);
}

/** Orders active reminders first, each group by start time. */
export function sortReminders(reminders, currentTime) {
    const getRank = reminder => (isReminderActive(reminder, currentTime) ? 0 : 1);
    return [...reminders].sort(
        (first, second) =>
            getRank(first) - getRank(second) ||
            Date.parse(first.event.start) - Date.parse(second.event.start),
    );
}

export function describeReminder({ event, minutesBefore, isUnavailable }, timeZone, currentTime) {
    if (isUnavailable) {
        return 'Unavailable · this event was cancelled or removed';
    }
    const formatStart = event.isAllDay ? formatShortDate : formatDateTime;
    const status = hasEventEnded(event, currentTime)
        ? 'Ended'
        : `${formatLeadTime(minutesBefore)} before`;
    return joinDetails([formatStart(event.start, timeZone), status]);
}
