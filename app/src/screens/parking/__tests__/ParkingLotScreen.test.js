import { screen } from '@testing-library/react-native';

import { setFontScale } from '../../../../../dev/testing/fontScale';
import { buildParkingLot, stubMapApi } from '../../../../../dev/testing/mapBuilders';
import { pressControl } from '../../../../../dev/testing/interactions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { ParkingLotScreen } from '../ParkingLotScreen';

beforeEach(() => stubMapApi());

test.each([1, 2])('ParkingLotScreen opens directions at font scale %d', async fontScale => {
    setFontScale(fontScale);
    const params = { parkingLotId: buildParkingLot().id };
    const { getCurrentRoute } = await renderScreen(ParkingLotScreen, { params });

    await pressControl('Walk here: Visitor Lot');

    expect(getCurrentRoute()).toEqual({ name: 'Directions', params });
});

test('ParkingLotScreen says when the lot no longer exists', async () => {
    await renderScreen(ParkingLotScreen, { params: { parkingLotId: 'removed' } });

    expect(await screen.findByText('This parking lot is no longer listed')).toBeOnTheScreen();
});
