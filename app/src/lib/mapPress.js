import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getDistanceM, toCoordinates } from './geometry';
import { getMetersPerDp } from './mapCamera';

// Half of the minimum touch target, in dp.
const PRESS_RADIUS = 22;

function findNearestTarget(targets, coordinates) {
    return targets
        .map(target => ({ ...target, distanceM: getDistanceM(coordinates, target.coordinates) }))
        .sort((a, b) => a.distanceM - b.distanceM)[0];
}

/**
 * Returns what a press at `coordinates` selects, as `{ type, item }`, or null. `type` is 'point',
 * 'building' or 'parkingLot'. The nearest pin within PRESS_RADIUS wins over an area.
 */
export function findPressTarget(
    { coordinates, zoom },
    { points, buildings, parkingLots, footprints },
) {
    const pointTargets = points.map(item => ({
        type: 'point',
        item,
        coordinates: item.coordinates,
    }));
    const createTarget = type => item => ({ type, item, coordinates: toCoordinates(item) });
    const buildingTargets = buildings.map(createTarget('building'));
    const lotTargets = parkingLots.map(createTarget('parkingLot'));

    const nearestPin = findNearestTarget(
        [...pointTargets, ...buildingTargets, ...lotTargets],
        coordinates,
    );
    if (nearestPin?.distanceM <= PRESS_RADIUS * getMetersPerDp(coordinates[1], zoom)) {
        return nearestPin;
    }

    const pressedBuildingIds = footprints
        .filter(footprint => booleanPointInPolygon(coordinates, footprint))
        .flatMap(footprint => footprint.properties.buildingIds);
    const areaTargets = [
        ...buildingTargets.filter(({ item }) => pressedBuildingIds.includes(item.id)),
        ...lotTargets.filter(({ item }) =>
            booleanPointInPolygon(coordinates, { type: 'Polygon', coordinates: [item.polygon] }),
        ),
    ];
    return findNearestTarget(areaTargets, coordinates) ?? null;
}
