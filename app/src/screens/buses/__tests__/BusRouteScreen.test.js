import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import { setAppState } from '../../../../../dev/testing/appState';
import {
    BLUE_LOOP,
    buildArrival,
    buildVehicle,
    stubBusApi,
} from '../../../../../dev/testing/busBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { advanceTime } from '../../../../../dev/testing/interactions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { buildTimestamp } from '../../../../../dev/testing/timestamps';
import { BUS_POLL_INTERVAL_MS } from '../../../lib/busStatus';
import { BusRouteScreen } from '../BusRouteScreen';

const ROUTE_PARAMS = { busRouteId: 'north:blue' };
const STOP_PARAMS = { ...ROUTE_PARAMS, stopId: 'north:library' };

async function renderLiveRoute(params = ROUTE_PARAMS) {
    const result = await renderScreen(BusRouteScreen, { params });
    await screen.findByText('Live · 1 bus');
    return result;
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-03-01T14:00:00Z'), advanceTimers: true });
    stubBusApi();
});

test.each([1, 2])('BusRouteScreen draws the path on the map at font scale %d', async fontScale => {
    setFontScale(fontScale);
    await renderLiveRoute();

    expect(JSON.stringify(screen.getByTestId('campus-map').props.sources)).toContain(
        JSON.stringify(BLUE_LOOP.path),
    );
});

test("BusRouteScreen draws a vehicle in the route's color, along its heading", async () => {
    await renderLiveRoute();

    expect(screen.getByTestId('vehicle-body')).toHaveStyle({ backgroundColor: BLUE_LOOP.color });
    expect(screen.getByTestId('vehicle-pointer')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
});

test('BusRouteScreen animates a vehicle toward the position of the next poll', async () => {
    await renderLiveRoute();
    stubBusApi({ vehicles: [buildVehicle({ lng: -96.452, heading: 91 })] });
    await advanceTime(BUS_POLL_INTERVAL_MS);
    await waitFor(() =>
        expect(screen.getByTestId('vehicle-pointer')).toHaveStyle({
            transform: [{ rotate: '91deg' }],
        }),
    );

    await advanceTime(BUS_POLL_INTERVAL_MS / 4);

    const [lng] = screen.getByTestId('map-marker').props.coordinates;
    expect(lng).toBeGreaterThan(-96.453);
    expect(lng).toBeLessThan(-96.452);
});

test('BusRouteScreen does not render the map again after a poll', async () => {
    await renderLiveRoute(STOP_PARAMS);
    await advanceTime(BUS_POLL_INTERVAL_MS / 2);
    const mapProps = screen.getByTestId('campus-map').props;
    stubBusApi({ vehicles: [buildVehicle(), buildVehicle({ id: 'north:bus-2' })] });

    await advanceTime(BUS_POLL_INTERVAL_MS / 2);

    expect(await screen.findByText('Live · 2 buses')).toBeOnTheScreen();
    expect(screen.getAllByTestId('vehicle-body')).toHaveLength(2);
    expect(screen.getByTestId('campus-map').props).toBe(mapProps);
});

test('BusRouteScreen keeps the last vehicles when a poll fails', async () => {
    await renderLiveRoute();
    stubApiError('GET /routes/:id/vehicles');

    await advanceTime(BUS_POLL_INTERVAL_MS);

    expect(await screen.findByText('Live data delayed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Blue Loop bus')).toBeOnTheScreen();
});

test.each([
    ['the app is in the background', () => setAppState('background')],
    ['another screen covers it', navigation => act(() => navigation.navigate('Weather'))],
])('BusRouteScreen does not poll while %s', async (_, hideScreen) => {
    const { navigation } = await renderLiveRoute();
    const requests = stubApi('GET /routes/:id/vehicles', []);

    hideScreen(navigation);
    await advanceTime(3 * BUS_POLL_INTERVAL_MS);

    expect(requests).toHaveLength(0);
});

test('BusRouteScreen shows the same status and time on a device that is 5 minutes fast', async () => {
    const headers = { Date: new Date().toUTCString() };
    const [vehicle, arrival] = [buildVehicle(), buildArrival({ etaMinutes: 8 })];
    stubApi('GET /routes/:id/vehicles', () => Response.json([vehicle], { headers }));
    stubApi('GET /stops/:id/arrivals', () => Response.json([arrival], { headers }));
    jest.setSystemTime(Date.now() + 5 * 60_000);

    await renderLiveRoute(STOP_PARAMS);

    expect(screen.getByLabelText(/^Blue Loop in 8 minutes/)).toBeOnTheScreen();
});

test('BusRouteScreen shows three arrivals when a stop is pressed', async () => {
    stubBusApi({ arrivals: [3, 8, 17].map(etaMinutes => buildArrival({ etaMinutes })) });
    await renderLiveRoute();

    fireEvent.press(await screen.findByRole('button', { name: 'Library East, bus in 3 minutes' }));

    expect(await screen.findAllByLabelText(/^Blue Loop in \d+ minutes/)).toHaveLength(3);
});

test.each([
    ['one arrival', {}, 'No later times yet'],
    ['no arrival', { arrivals: [] }, 'No buses heading here now'],
    ['no vehicle', { arrivals: [], vehicles: [] }, 'No buses running now'],
])('BusRouteScreen explains a stop with %s', async (_, liveData, expectedText) => {
    stubBusApi(liveData);

    await renderScreen(BusRouteScreen, { params: STOP_PARAMS });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('BusRouteScreen shows when a bus on a layover leaves', async () => {
    stubBusApi({
        arrivals: [buildArrival({ etaMinutes: 0, departsAt: buildTimestamp(600_000) })],
    });

    await renderLiveRoute(STOP_PARAMS);

    expect(screen.getByText(/^Leaves \d+:\d0 [AP]M$/)).toBeOnTheScreen();
});

test('BusRouteScreen explains a route that no longer exists', async () => {
    await renderScreen(BusRouteScreen, { params: { busRouteId: 'north:removed' } });

    expect(await screen.findByText('This bus route is no longer listed')).toBeOnTheScreen();
});
