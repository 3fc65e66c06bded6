import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stubApiError, stubApiPending } from '../../../../../dev/testing/api';
import { setAppState } from '../../../../../dev/testing/appState';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { pressControl } from '../../../../../dev/testing/interactions';
import { offsetCoordinates, stubMapApi } from '../../../../../dev/testing/mapBuilders';
import {
    advanceSeconds,
    createMapServices,
    getMap,
    getMapFeatures,
    pressMap,
} from '../../../../../dev/testing/mapInteractions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { getDistanceM } from '../../../lib/geometry';
import { MapScreen } from '../MapScreen';

const getPinNames = () => getMapFeatures('pins').map(pin => pin.properties.name);
const getCameraDistanceM = coordinates => getDistanceM(getMap().props.viewport.center, coordinates);

async function renderMap({ services = createMapServices('undetermined'), ...options } = {}) {
    const result = await renderScreen(MapScreen, { services, ...options });
    await screen.findByText('© OpenStreetMap contributors');
    await waitFor(() => expect(getPinNames()).not.toEqual([]));
    return result;
}

async function search(text) {
    await pressControl(/^Search by/);
    fireEvent.changeText(screen.getByPlaceholderText('Building, code or department'), text);
}

beforeEach(() => stubMapApi());

describe('MapScreen selection', () => {
    it("draws a pin for each of the selected campus's buildings", async () => {
        await renderMap();
        expect(getPinNames()).toEqual(['Main Library', 'Science Hall']);
    });

    it.each([1, 2])('opens the building under a press at font scale %d', async fontScale => {
        setFontScale(fontScale);
        await renderMap();
        pressMap([130, 100]);
        expect(await screen.findByRole('heading', { name: 'Main Library' })).toBeOnTheScreen();
    });

    it('closes the building on a press beside it', async () => {
        await renderMap({ params: { buildingId: 'north-lib' } });
        pressMap([0, -50]);
        expect(screen.queryByRole('button', { name: 'Walk here' })).toBeNull();
    });

    it('keeps the camera when the building is closed', async () => {
        await renderMap({ params: { buildingId: 'north-lib' } });
        await pressControl('Close');
        expect(getCameraDistanceM(offsetCoordinates(130, 100))).toBeLessThan(5);
    });

    it('draws parking lots only while the layer is on', async () => {
        await renderMap();
        expect(getPinNames()).not.toContain('Visitor Lot');
        await pressControl('Parking', 'checkbox');
        await waitFor(() => expect(getPinNames()).toContain('Visitor Lot'));
    });

    it('opens a linked parking lot while the layer is off', async () => {
        await renderMap({ params: { parkingLotId: 'north-visitor-lot' } });
        expect(await screen.findByText('$2 an hour')).toBeOnTheScreen();
        expect(getMapFeatures('areas')).toHaveLength(1);
    });
});

describe('MapScreen search', () => {
    it('opens the building of a matching department', async () => {
        await renderMap();
        await search('chem');
        await pressControl(/SCI · Chemistry/);
        expect(await screen.findByRole('heading', { name: 'Science Hall' })).toBeOnTheScreen();
    });

    it("moves the map to another campus's match", async () => {
        await renderMap();
        await search('lib');
        await pressControl(/HBL · Harbor Campus/);
        await waitFor(() => expect(getPinNames()).toEqual(['Harbor Library']));
    });

    it('says when nothing matches', async () => {
        await renderMap();
        await search('zzz');
        expect(await screen.findByText('No buildings found')).toBeOnTheScreen();
    });

    it('lists a chosen result as recent', async () => {
        await renderMap();
        await search('sci');
        await pressControl(/Science Hall/);
        await search('');
        expect(await screen.findByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
        expect(screen.getAllByRole('button', { name: /Science Hall/ })).toHaveLength(2);
    });

    it('clears the recent searches', async () => {
        await renderMap({ stores: { mapPreferences: { recentBuildingIds: ['north-sci'] } } });
        await search('');
        await pressControl('Clear: Recent');
        await waitFor(() => expect(screen.queryByRole('heading', { name: 'Recent' })).toBeNull());
    });
});

describe('MapScreen location', () => {
    it('does not ask for the permission when it opens', async () => {
        const { services } = await renderMap();
        expect(services.location.promptCount).toBe(0);
    });

    it('asks for the permission, then centers on the user', async () => {
        const { services } = await renderMap();
        services.location.moveTo(offsetCoordinates(500, 0));
        await pressControl('Show my location');
        expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
        await waitFor(() => expect(getCameraDistanceM(offsetCoordinates(500, 0))).toBeLessThan(5));
    });

    it('links to the settings when the permission is denied', async () => {
        const { services } = await renderMap({ services: createMapServices('denied') });
        await pressControl('Show my location');
        await pressControl('Settings');
        expect(services.linking.settingsOpenCount).toBe(1);
    });

    it('says so when no fix comes within 15 s', async () => {
        jest.useFakeTimers({ advanceTimers: true });
        const services = createMapServices();
        services.location.setHasSignal(false);
        await renderMap({ services });
        await pressControl('Show my location');
        await advanceSeconds(16);
        expect(screen.getByText("Can't find your location")).toBeOnTheScreen();
    });

    it('stops watching the location in the background', async () => {
        const { services } = await renderMap({ services: createMapServices() });
        await screen.findByLabelText('Your location');
        act(() => setAppState('background'));
        await waitFor(() => expect(services.location.getWatcherCount()).toBe(0));
    });
});

describe('MapScreen loading and failure', () => {
    async function restartOffline() {
        const { services, unmount } = await renderMap();
        unmount();
        services.network.setOnline(false);
        return renderMap({ services });
    }

    it('draws the cached campus layer after an offline restart', async () => {
        await restartOffline();
        expect(getMapFeatures('campus')).toHaveLength(1);
        expect(screen.getByText(/^You're offline. Showing/)).toBeOnTheScreen();
    });

    it('searches after an offline restart', async () => {
        await restartOffline();
        await search('sci');
        expect(await screen.findByRole('button', { name: /Science Hall/ })).toBeOnTheScreen();
    });

    it('says "You\'re offline" without a cache', async () => {
        const services = createMapServices();
        services.network.setOnline(false);
        await renderScreen(MapScreen, { services });
        expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    });

    it('says that the map is loading', async () => {
        stubApiPending('GET /campuses/:id/map');
        await renderScreen(MapScreen);
        expect(await screen.findByText('Loading the campus map…')).toBeOnTheScreen();
    });

    it('loads the campus layer on Retry after a server error', async () => {
        stubApiError('GET /campuses/:id/map');
        await renderScreen(MapScreen);
        await screen.findByText('Something went wrong');
        stubMapApi();
        await pressControl('Retry');
        expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
    });
});
