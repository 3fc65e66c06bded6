import { isPositionStale } from './busStatus';
import { MINUTE_MS } from './dateTime';

const MAX_DUE_MINUTES = 1;
const MIN_LAYOVER_MS = 2 * MINUTE_MS;

/**
 * Counts each arrival down from the server's clock, and adds `isDelayed`. A delayed arrival is
 * dropped once its bus should have left, so that old data does not show "Due" at every stop.
 */
export function listUpcomingArrivals(arrivals, { hasPollFailed, currentTime }) {
    return arrivals
        .map(arrival => ({
            ...arrival,
            etaMinutes: Math.max(
                Math.round((Date.parse(arrival.arrivesAt) - currentTime) / MINUTE_MS),
                0,
            ),
            isDelayed:
                hasPollFailed ||
                arrival.isFeedDelayed ||
                isPositionStale(arrival.predictedAt, currentTime),
        }))
        .filter(arrival => !arrival.isDelayed || Date.parse(arrival.departsAt) > currentTime);
}

export function isDue(etaMinutes) {
    return etaMinutes <= MAX_DUE_MINUTES;
}

export function formatEta(etaMinutes) {
    return isDue(etaMinutes) ? 'Due' : `${etaMinutes} min`;
}

export function formatSpokenEta(etaMinutes) {
    return isDue(etaMinutes) ? 'due' : `in ${etaMinutes} minutes`;
}

/** Whether the bus waits at the stop long enough for its departure time to matter more. */
export function hasLayover({ arrivesAt, departsAt }) {
    return Date.parse(departsAt) - Date.parse(arrivesAt) >= MIN_LAYOVER_MS;
}

/**
 * Formats the arrivals after the first, as "8, 17 min". When the arrivals are of several routes,
 * each names its own, as "BL 8, GR 17 min".
 */
export function formatLaterArrivals(arrivals) {
    const laterArrivals = arrivals.slice(1);
    const hasSeveralRoutes = laterArrivals.some(({ routeId }) => routeId !== arrivals[0].routeId);
    const text = laterArrivals
        .map(({ busRoute, etaMinutes }) => {
            const eta = isDue(etaMinutes) ? 'Due' : etaMinutes;
            return hasSeveralRoutes ? `${busRoute.shortName} ${eta}` : eta;
        })
        .join(', ');
    return laterArrivals.some(({ etaMinutes }) => !isDue(etaMinutes)) ? `${text} min` : text;
}
