import { fireEvent, screen } from '@testing-library/react-native';

import { buildArrival, stubBusApi } from '../../../../../dev/testing/busBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { useStarredStopStore } from '../../../stores/starredStopStore';
import { BusStopScreen } from '../BusStopScreen';

const params = { stopId: 'north:library' };

beforeEach(() => {
    stubBusApi({
        arrivals: [buildArrival({ etaMinutes: 3, routeId: 'north:green' }), buildArrival()],
    });
});

test.each([1, 2])(
    'BusStopScreen shows the arrivals of every route at font scale %i',
    async scale => {
        setFontScale(scale);

        await renderScreen(BusStopScreen, { params });

        expect(await screen.findByLabelText(/^Green Line in 3 minutes/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Blue Loop in 5 minutes/)).toBeOnTheScreen();
    },
);

test('BusStopScreen stars the stop', async () => {
    await renderScreen(BusStopScreen, { params });

    fireEvent.press(await screen.findByRole('button', { name: 'Star Library East' }));

    expect(await screen.findByRole('button', { name: 'Unstar Library East' })).toBeOnTheScreen();
    expect(useStarredStopStore.getState().starredStops).toMatchObject([params]);
});

test('BusStopScreen opens a route with the stop selected', async () => {
    const { getCurrentRoute } = await renderScreen(BusStopScreen, { params });

    fireEvent.press(await screen.findByText('Green Line'));

    expect(getCurrentRoute()).toEqual({
        name: 'BusRoute',
        params: { busRouteId: 'north:green', ...params },
    });
});

test('BusStopScreen explains a stop that no longer exists', async () => {
    await renderScreen(BusStopScreen, { params: { stopId: 'north:removed' } });

    expect(await screen.findByText('This bus stop is no longer listed')).toBeOnTheScreen();
});
