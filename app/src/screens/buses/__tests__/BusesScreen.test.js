import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { stubApiError, stubApiOffline, stubApiPending } from '../../../../../dev/testing/api';
import {
    buildArrival,
    buildBusRoute,
    buildStarredStopStores,
    buildVehicle,
    BUS_STOPS,
    stubBusApi,
} from '../../../../../dev/testing/busBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { BusesScreen } from '../BusesScreen';

const stores = buildStarredStopStores(BUS_STOPS[0]);

beforeEach(() => stubBusApi());

test('BusesScreen lists running routes first, each with its live status', async () => {
    stubBusApi({ vehicles: [buildVehicle({ routeId: 'north:green' })] });
    await renderScreen(BusesScreen);
    await screen.findByText('Live · 1 bus');

    const cards = screen.getAllByRole('button', { name: /Loop|Line/ });

    expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
        'Green Line, Live · 1 bus',
        'Blue Loop, No buses running now',
    ]);
});

test('BusesScreen opens a route when its card is pressed', async () => {
    const { getCurrentRoute } = await renderScreen(BusesScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Blue Loop, Live · 1 bus' }));

    expect(getCurrentRoute()).toEqual({ name: 'BusRoute', params: { busRouteId: 'north:blue' } });
});

test('BusesScreen shows "Live data delayed", not "No buses running now", in an outage', async () => {
    stubApiError('GET /vehicles', 503, 'feed_unavailable');

    await renderScreen(BusesScreen);

    expect(await screen.findAllByText('Live data delayed')).toHaveLength(2);
    expect(screen.queryByText('No buses running now')).toBeNull();
});

test('BusesScreen says so when a campus has no realtime feed', async () => {
    stubBusApi({ busRoutes: [buildBusRoute({ hasLiveTracking: false })] });

    await renderScreen(BusesScreen);

    expect(await screen.findByText('No live tracking')).toBeOnTheScreen();
});

test('BusesScreen shows an empty state for a campus without routes', async () => {
    await renderScreen(BusesScreen, { settings: { campusId: 'harbor' } });

    expect(await screen.findByText('No bus routes here')).toBeOnTheScreen();
});

test('BusesScreen explains stars when no stop has one', async () => {
    await renderScreen(BusesScreen);

    expect(await screen.findByText('Star the stops you use')).toBeOnTheScreen();
});

test('BusesScreen shows the three arrivals of a starred stop', async () => {
    stubBusApi({ arrivals: [1, 8, 17].map(etaMinutes => buildArrival({ etaMinutes })) });

    await renderScreen(BusesScreen, { stores });

    expect(await screen.findByText('Due')).toBeOnTheScreen();
    expect(screen.getByText('8, 17 min')).toBeOnTheScreen();
});

test("BusesScreen puts a starred stop's arrivals below its name at 200% text size", async () => {
    setFontScale(2);
    stubBusApi({ arrivals: [1, 8].map(etaMinutes => buildArrival({ etaMinutes })) });

    await renderScreen(BusesScreen, { stores });

    expect(await screen.findByText('Blue Loop Due, then 8 min')).toBeOnTheScreen();
});

test('BusesScreen lists the stops near the user when location is already permitted', async () => {
    const services = createFakeServices();
    services.location.setPermissionStatus('granted');
    services.location.moveTo([-96.455, 38.214]);

    await renderScreen(BusesScreen, { services });

    expect(await screen.findByRole('button', { name: /^Library East, \d+ ft/ })).toBeOnTheScreen();
});

test('BusesScreen shows a skeleton while the routes load', async () => {
    stubApiPending('GET /routes');

    await renderScreen(BusesScreen);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test.each([
    [stubApiOffline, "You're offline"],
    [stubApiError, 'Something went wrong'],
])(
    'BusesScreen without a cache reports a failed request (%p)',
    async (stubFailure, expectedText) => {
        stubFailure('GET /routes');

        await renderScreen(BusesScreen);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
);
