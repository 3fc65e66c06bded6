import { HttpResponse } from 'msw';

import { findBuilding } from '../../app/src/lib/buildingIds';
import { stubApi } from './api';

const ORIGIN = [-96.455531, 38.213443];
const METERS_PER_DEGREE = 111_195.08;

/** Returns the coordinates at an offset from the fake location service's default position. */
export function offsetCoordinates(eastM, northM) {
    const [lng, lat] = ORIGIN;
    const lngScale = Math.cos((lat * Math.PI) / 180);
    return [lng + eastM / (METERS_PER_DEGREE * lngScale), lat + northM / METERS_PER_DEGREE];
}

function toPosition([lng, lat]) {
    return { lat, lng };
}

function buildSquare(eastM, northM, halfSizeM) {
    return [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, -1],
    ].map(([x, y]) => offsetCoordinates(eastM + x * halfSizeM, northM + y * halfSizeM));
}

export function buildBuilding({ offsetM = [130, 100], ...overrides } = {}) {
    return {
        id: 'north-lib',
        campusId: 'north',
        code: 'LIB',
        name: 'Main Library',
        ...toPosition(offsetCoordinates(...offsetM)),
        hours: 'Mon–Fri 7 AM – midnight',
        departments: ['Archives', 'Writing Center'],
        photoUrl: null,
        aliasIds: [],
        ...overrides,
    };
}

export function buildFootprint(buildingIds, [eastM, northM], halfSizeM = 30) {
    return {
        type: 'Feature',
        id: 1,
        geometry: { type: 'Polygon', coordinates: [buildSquare(eastM, northM, halfSizeM)] },
        properties: { kind: 'building', name: null, buildingIds },
    };
}

export function buildParkingLot({ offsetM = [-100, -100], ...overrides } = {}) {
    return {
        id: 'north-visitor-lot',
        campusId: 'north',
        name: 'Visitor Lot',
        polygon: buildSquare(...offsetM, 40),
        permitTypes: ['Visitor'],
        hours: 'Daily 6 AM – 11 PM',
        visitorInfo: '$2 an hour',
        ...toPosition(offsetCoordinates(...offsetM)),
        ...overrides,
    };
}

const DEFAULT_TURNS = [
    { offsetM: [0, 0], maneuver: 'depart', text: 'Head north on Quad Walk' },
    { offsetM: [0, 100], maneuver: 'turn-right', text: 'Turn right onto Library Lane' },
    { offsetM: [100, 100], maneuver: 'arrive', text: 'Arrive at Main Library' },
];

/** Builds a route of straight legs between `turns`: by default 100 m north, then 100 m east. */
export function buildWalkingRoute({ turns = DEFAULT_TURNS, ...overrides } = {}) {
    const steps = turns.map(({ offsetM, maneuver = 'turn-right', text = 'Turn right' }, index) => {
        const nextOffsetM = turns[index + 1]?.offsetM ?? offsetM;
        return {
            text,
            maneuver,
            ...toPosition(offsetCoordinates(...offsetM)),
            distanceM: Math.hypot(nextOffsetM[0] - offsetM[0], nextOffsetM[1] - offsetM[1]),
            lineIndex: index,
        };
    });
    const distanceM = steps.reduce((totalM, step) => totalM + step.distanceM, 0);
    return {
        distanceM,
        durationS: Math.round(distanceM / 1.3),
        line: turns.map(({ offsetM }) => offsetCoordinates(...offsetM)),
        steps,
        hasStairs: false,
        entranceAccessibility: 'accessible',
        ...overrides,
    };
}

const CAMPUSES = [
    { id: 'north', name: 'North Campus', ...toPosition(ORIGIN), timezone: 'America/Chicago' },
    {
        id: 'harbor',
        name: 'Harbor Campus',
        lat: 35.655,
        lng: -75.855,
        timezone: 'America/New_York',
    },
];

const BUILDINGS = [
    buildBuilding(),
    buildBuilding({
        id: 'north-sci',
        code: 'SCI',
        name: 'Science Hall',
        departments: ['Chemistry'],
        offsetM: [-100, 200],
    }),
    buildBuilding({
        id: 'harbor-hbl',
        campusId: 'harbor',
        code: 'HBL',
        name: 'Harbor Library',
        departments: [],
        lat: 35.655,
        lng: -75.856,
    }),
];

/** Stubs every endpoint that a screen with a map reads. */
export function stubMapApi({ buildings = BUILDINGS, parkingLots = [buildParkingLot()] } = {}) {
    stubApi('GET /campuses', CAMPUSES);
    stubApi('GET /campuses/:id/map', {
        type: 'FeatureCollection',
        attribution: '© OpenStreetMap contributors',
        features: [buildFootprint(['north-lib'], [130, 100])],
    });
    stubApi('GET /buildings', buildings);
    stubApi('GET /buildings/:id', ({ params }) => {
        const building = findBuilding(buildings, params.id);
        return building
            ? { ...building, nearestStops: [] }
            : HttpResponse.json(
                  { code: 'building_not_found', message: params.id, details: null },
                  { status: 404 },
              );
    });
    stubApi('GET /parking-lots', parkingLots);
}
