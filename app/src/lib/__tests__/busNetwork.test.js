import { findNearbyStops } from '../busNetwork';
import { buildBusRouteShapes } from '../busOverlay';
import { createSquareProjection } from '../squareProjection';

const buildStop = (id, lat) => ({ id, lat, lng: 0 });
const buildRoute = (id, stopIds) => ({ id, stopIds, color: id, path: [], branchPaths: [] });

const network = { stops: [buildStop('library', 0), buildStop('gym', 0.001)] };
const busRoutes = [buildRoute('blue', ['library']), buildRoute('green', ['gym', 'library'])];

test("buildBusRouteShapes draws a shared stop once, in its first route's color", () => {
    expect(buildBusRouteShapes(network, busRoutes).points).toMatchObject([
        { id: 'library', color: 'blue' },
        { id: 'gym', color: 'green' },
    ]);
});

test.each([
    [1, [0]],
    [2, [2.5, 7.5]],
])(
    'buildBusRouteShapes offsets the lines of %i route(s) by %j',
    (routeCount, expectedOffsetsDp) => {
        const { lines } = buildBusRouteShapes(network, busRoutes.slice(0, routeCount));

        expect(lines.map(line => line.offsetDp)).toEqual(expectedOffsetsDp);
    },
);

test('findNearbyStops returns the two nearest stops, nearest first', () => {
    const stops = [buildStop('third', 0.003), buildStop('second', 0.002), buildStop('first', 0)];

    expect(findNearbyStops(stops, [0, 0]).map(({ stop }) => stop.id)).toEqual(['first', 'second']);
});

test('findNearbyStops leaves out a stop more than 800 m away', () => {
    expect(findNearbyStops([buildStop('far', 0.008)], [0, 0])).toEqual([]);
});

test('createSquareProjection fits a path inside the padding, with north at the top', () => {
    const path = [
        [0, -1],
        [0, 0],
    ];

    expect(path.map(createSquareProjection(path, 64, 10))).toEqual([
        [32, 54],
        [32, 10],
    ]);
});
