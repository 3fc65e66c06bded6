import { fireEvent, screen } from '@testing-library/react-native';

import { BLUE_LOOP, buildBusRoute, BUS_STOPS } from '../../../../../dev/testing/busBuilders';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { NearestStopsSection } from '../NearestStopsSection';

function renderNearestStop(busRoute) {
    const stops = [{ ...BUS_STOPS[0], distanceM: 60, routes: [busRoute] }];
    return renderScreen(<NearestStopsSection stops={stops} />);
}

test('NearestStopsSection opens a stop', async () => {
    const { getCurrentRoute } = await renderNearestStop(BLUE_LOOP);

    fireEvent.press(screen.getByRole('button', { name: 'Library East, 200 feet, Blue Loop' }));

    expect(getCurrentRoute()).toEqual({ name: 'BusStop', params: { stopId: 'north:library' } });
});

test.each([
    ['#F4EC07', '#000000'],
    ['#0000FF', '#FFFFFF'],
])('a badge of color %s has %s text', async (color, expectedColor) => {
    await renderNearestStop(buildBusRoute({ color }));

    expect(screen.getByText('BL', { includeHiddenElements: true })).toHaveStyle({
        color: expectedColor,
    });
});
