import { MINUTE_MS } from './dateTime';
import { formatCount } from './text';

export const BUS_POLL_INTERVAL_MS = 10_000;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

const STATUS_LABELS = {
    loading: 'Checking for buses…',
    delayed: 'Live data delayed',
    noBuses: 'No buses running now',
    noArrivals: 'No buses heading here now',
    untracked: 'No live tracking',
};

export function isPositionStale(timestamp, currentTime) {
    return currentTime - Date.parse(timestamp) > MAX_POSITION_AGE_MS;
}

/**
 * Returns `{ kind, label }`, where `kind` is 'live' or a key of STATUS_LABELS.
 *
 * `vehicles` is undefined until it has loaded. `arrivals` is given only for a stop, as the result
 * of listUpcomingArrivals.
 */
export function getLiveStatus({ isTracked, hasPollFailed, vehicles, arrivals, currentTime }) {
    const buildStatus = kind => ({ kind, label: STATUS_LABELS[kind] });
    const isVehicleDelayed = vehicle =>
        vehicle.isFeedDelayed || isPositionStale(vehicle.updatedAt, currentTime);

    if (!isTracked) {
        return buildStatus('untracked');
    }
    if (hasPollFailed || vehicles?.some(isVehicleDelayed) || arrivals?.some(a => a.isDelayed)) {
        return buildStatus('delayed');
    }
    if (!vehicles) {
        return buildStatus('loading');
    }
    if (arrivals?.length > 0 && vehicles.length === 0) {
        // The bus is finishing a trip on another route before it starts this one.
        return { kind: 'live', label: 'Live' };
    }
    if (vehicles.length === 0) {
        return buildStatus('noBuses');
    }
    if (arrivals?.length === 0) {
        return buildStatus('noArrivals');
    }
    return { kind: 'live', label: `Live · ${formatCount(vehicles.length, 'bus', 'buses')}` };
}
