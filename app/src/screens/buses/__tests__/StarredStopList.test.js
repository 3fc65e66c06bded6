import { fireEvent, screen } from '@testing-library/react-native';

import { stubApiOffline } from '../../../../../dev/testing/api';
import {
    buildStarredStopStores,
    BUS_STOPS,
    stubBusApi,
} from '../../../../../dev/testing/busBuilders';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { StarredStopList } from '../StarredStopList';

const stores = buildStarredStopStores(BUS_STOPS[0]);
const removedStopStores = buildStarredStopStores({ id: 'north:depot', name: 'Old Depot' });

beforeEach(() => stubBusApi());

test('StarredStopList is empty on a fresh install', async () => {
    await renderScreen(StarredStopList);

    expect(screen.getByText('No starred stops yet')).toBeOnTheScreen();
});

test('StarredStopList opens a stop', async () => {
    const { getCurrentRoute } = await renderScreen(StarredStopList, { stores });

    fireEvent.press(await screen.findByText('5 min'));

    expect(getCurrentRoute()).toEqual({ name: 'BusStop', params: { stopId: 'north:library' } });
});

test('StarredStopList lets the user remove a stop that is marked unavailable', async () => {
    await renderScreen(StarredStopList, { stores: removedStopStores });
    await screen.findByText('Unavailable');

    fireEvent.press(screen.getByRole('button', { name: 'Remove Old Depot' }));

    expect(await screen.findByText('No starred stops yet')).toBeOnTheScreen();
});

test('StarredStopList restores a removed stop with Undo', async () => {
    await renderScreen(StarredStopList, { stores });
    fireEvent.press(screen.getByRole('button', { name: 'Remove Library East' }));

    fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByText('Library East')).toBeOnTheScreen();
});

test('StarredStopList does not mark a stop unavailable while offline', async () => {
    stubApiOffline('GET /stops');

    await renderScreen(StarredStopList, { stores });

    await screen.findByText(/You're offline/);
    expect(screen.getByText('Library East')).toBeOnTheScreen();
    expect(screen.queryByText('Unavailable')).toBeNull();
});
