import { stubApi } from './api';
import { buildTimestamp } from './timestamps';

/** Returns the ISO timestamp `offsetS` seconds from now. */

export function buildBusRoute(overrides) {
    return {
        id: 'north:blue',
        campusId: 'north',
        name: 'Blue Loop',
        shortName: 'BL',
        color: '#1565C0',
        path: [
            [-96.455, 38.215],
            [-96.45, 38.215],
            [-96.45, 38.22],
        ],
        branchPaths: [],
        stopIds: ['north:library', 'north:gym'],
        hasLiveTracking: true,
        ...overrides,
    };
}

export const BLUE_LOOP = buildBusRoute();
const GREEN_LINE = buildBusRoute({
    id: 'north:green',
    name: 'Green Line',
    shortName: 'GR',
    color: '#2E7D32',
    stopIds: ['north:library'],
});
export const BUS_STOPS = [
    { id: 'north:library', campusId: 'north', name: 'Library East', lat: 38.215, lng: -96.455 },
    { id: 'north:gym', campusId: 'north', name: 'Gymnasium', lat: 38.22, lng: -96.45 },
];

export function buildVehicle({ ageS = 0, ...overrides } = {}) {
    return {
        id: 'north:bus-1',
        routeId: 'north:blue',
        lat: 38.215,
        lng: -96.453,
        heading: 90,
        updatedAt: buildTimestamp(-ageS * 1000),
        isFeedDelayed: false,
        ...overrides,
    };
}

export function buildArrival({ etaMinutes = 5, ageS = 0, ...overrides } = {}) {
    return {
        stopId: 'north:library',
        routeId: 'north:blue',
        vehicleId: 'north:bus-1',
        etaMinutes,
        arrivesAt: buildTimestamp(etaMinutes * 60_000),
        departsAt: buildTimestamp((etaMinutes * 60 + 25) * 1000),
        predictedAt: buildTimestamp(-ageS * 1000),
        isFeedDelayed: false,
        ...overrides,
    };
}

export function buildStarredStopStores(...stops) {
    const starredStops = stops.map(({ id, name }) => ({
        stopId: id,
        name,
        addedAt: '2027-01-01T00:00:00Z',
    }));
    return { starredStops: { starredStops } };
}

export function stubBusApi({
    busRoutes = [BLUE_LOOP, GREEN_LINE],
    vehicles = [buildVehicle()],
    arrivals = [buildArrival()],
} = {}) {
    stubApi('GET /routes', busRoutes);
    stubApi('GET /stops', BUS_STOPS);
    stubApi('GET /vehicles', vehicles);
    stubApi('GET /routes/:id/vehicles', vehicles);
    stubApi('GET /routes/:id/arrivals', arrivals.slice(0, 1));
    stubApi('GET /stops/:id/arrivals', arrivals);
}
