import { DAY_MS, HOUR_MS, MINUTE_MS } from './dateTime';
import { formatCount } from './text';

/** Returns, for example, "52 min ago". An `instant` later than `currentTime` is "just now". */
export function formatRelativeAge(instant, currentTime) {
    const ageMs = new Date(currentTime) - new Date(instant);
    if (ageMs < MINUTE_MS) {
        return 'just now';
    }
    if (ageMs < HOUR_MS) {
        return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
    }
    if (ageMs < DAY_MS) {
        return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
    }
    return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
