import { screen } from '@testing-library/react-native';

import { stubApiError } from '../../../../../dev/testing/api';
import { buildVehicle, stubBusApi } from '../../../../../dev/testing/busBuilders';
import { pressControl } from '../../../../../dev/testing/interactions';
import { stubMapApi } from '../../../../../dev/testing/mapBuilders';
import { advanceSeconds, getMap, getMapFeatures } from '../../../../../dev/testing/mapInteractions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { MapScreen } from '../../map/MapScreen';

async function showLiveBuses() {
    await renderScreen(MapScreen);
    await pressControl('Live buses', 'checkbox');
}

beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: true });
    stubMapApi();
    stubBusApi();
});

test("the live bus layer draws each of the campus's routes and vehicles", async () => {
    await showLiveBuses();

    expect(await screen.findByLabelText('Blue Loop bus')).toHaveTextContent('BL');
    expect(getMapFeatures('lines')).toHaveLength(2);
});

test('the live bus layer does not render the Map screen again after a poll', async () => {
    await showLiveBuses();
    await screen.findByLabelText('Blue Loop bus');
    await advanceSeconds(2);
    const mapProps = getMap().props;
    stubBusApi({ vehicles: [buildVehicle({ routeId: 'north:green' })] });

    await advanceSeconds(10);

    expect(await screen.findByLabelText('Green Line bus')).toBeOnTheScreen();
    expect(getMap().props).toBe(mapProps);
});

test.each([
    ['No buses running now', () => stubBusApi({ vehicles: [] })],
    ['Live data delayed', () => stubApiError('GET /vehicles', 503, 'feed_unavailable')],
])('the live bus layer explains an empty map with "%s"', async (expectedText, stubVehicles) => {
    stubVehicles();

    await showLiveBuses();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
