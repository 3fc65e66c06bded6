import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Speech from 'expo-speech';

import { stubApi } from '../../../../../dev/testing/api';
import { pressControl } from '../../../../../dev/testing/interactions';
import {
    buildWalkingRoute,
    offsetCoordinates,
    stubMapApi,
} from '../../../../../dev/testing/mapBuilders';
import { advanceSeconds } from '../../../../../dev/testing/mapInteractions';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';

function buildDeviceLocation(offsetM) {
    const [longitude, latitude] = offsetCoordinates(...offsetM);
    return { coords: { longitude, latitude, accuracy: 5 } };
}

/** Mapbox renders its native view only after a layout. */
async function pressLibraryPin() {
    const layout = { width: 390, height: 844 };
    fireEvent(await screen.findByTestId('campus-map'), 'layout', { nativeEvent: { layout } });
    await screen.findByText('Main Library', { includeHiddenElements: true });
    const payload = { geometry: { coordinates: offsetCoordinates(130, 100) } };
    fireEvent(screen.getByTestId('campus-map'), 'press', { nativeEvent: { payload } });
}

beforeEach(() => stubMapApi());

it('acceptance 2: a building saved from the map is in Favourites until it is removed', async () => {
    await renderDeviceApp({ url: 'campusguide://favorites' });
    await screen.findByText('No saved buildings yet');

    await pressControl('Open the map');
    await pressLibraryPin();
    await pressControl('Save');
    await pressControl('Close');
    await pressControl(/Favourites/, 'tab');
    expect(await screen.findByText('Main Library')).toBeOnTheScreen();

    await pressControl('Remove Main Library');
    expect(screen.getByText('No saved buildings yet')).toBeOnTheScreen();
});

it('acceptance 3: "Walk here" shows a route, which is recalculated 50 m off it', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    let reportLocation;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
        status: 'granted',
        canAskAgain: true,
    });
    jest.mocked(Location.watchPositionAsync).mockImplementation(async (options, callback) => {
        reportLocation = callback;
        callback(buildDeviceLocation([0, 0]));
        return { remove: jest.fn() };
    });
    stubApi('GET /route', buildWalkingRoute());
    await renderDeviceApp({ url: 'campusguide://map' });

    await pressLibraryPin();
    await pressControl('Walk here');
    expect(await screen.findByText('3 min')).toBeOnTheScreen();
    expect(screen.getByText(/^660 ft/)).toBeOnTheScreen();
    expect(screen.getByText('Turn right onto Library Lane')).toBeOnTheScreen();

    await pressControl('Start');
    const turns = [{ offsetM: [-50, 0], text: 'Head east on Gym Walk' }, { offsetM: [100, 100] }];
    const requests = stubApi('GET /route', buildWalkingRoute({ turns }));
    act(() => reportLocation(buildDeviceLocation([-50, 0])));
    await advanceSeconds(14);
    expect(requests).toHaveLength(1);
    expect(await screen.findByText('Head east on Gym Walk')).toBeOnTheScreen();
    expect(Speech.speak).toHaveBeenCalledWith('Head east on Gym Walk', expect.anything());
});
