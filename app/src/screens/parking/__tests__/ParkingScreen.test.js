import { screen } from '@testing-library/react-native';

import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import { CAMPUSES } from '../../../../../dev/testing/campuses';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { pressControl } from '../../../../../dev/testing/interactions';
import { buildParkingLot } from '../../../../../dev/testing/mapBuilders';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { ParkingScreen } from '../ParkingScreen';

const getLotNames = () =>
    screen.getAllByRole('heading', { name: / Lot$/ }).map(heading => heading.props.children);

async function renderParking() {
    stubApi('GET /parking-lots', [
        buildParkingLot(),
        buildParkingLot({
            id: 'staff',
            name: 'Staff Lot',
            permitTypes: ['Staff'],
            hours: '',
            visitorInfo: '',
        }),
        buildParkingLot({ id: 'shore', name: 'Shore Lot', campusId: 'harbor' }),
    ]);
    const result = await renderScreen(ParkingScreen);
    await screen.findByText('Visitor Lot');
    return result;
}

describe('ParkingScreen', () => {
    it("lists the selected campus's lots", async () => {
        await renderParking();
        expect(getLotNames()).toEqual(['Visitor Lot', 'Staff Lot']);
    });

    it("shows a lot's hours and visitor rates", async () => {
        await renderParking();
        expect(screen.getByText('Daily 6 AM – 11 PM')).toBeOnTheScreen();
        expect(screen.getByText('$2 an hour')).toBeOnTheScreen();
    });

    it('filters by permit', async () => {
        await renderParking();
        await pressControl('Staff', 'radio');
        expect(getLotNames()).toEqual(['Staff Lot']);
    });

    it("switches to another campus's lots from the header", async () => {
        stubApi('GET /campuses', CAMPUSES);
        await renderParking();
        await pressControl('North Campus, change campus');
        await pressControl(/Harbor Campus/, 'radio');
        expect(await screen.findByRole('heading', { name: 'Shore Lot' })).toBeOnTheScreen();
    });

    it('opens a lot on the map', async () => {
        const { getCurrentRoute } = await renderParking();
        await pressControl('Map: Staff Lot');
        expect(getCurrentRoute()).toEqual({
            name: 'ParkingLot',
            params: { parkingLotId: 'staff' },
        });
    });

    it.each([1, 2])('opens directions to a lot at font scale %d', async fontScale => {
        setFontScale(fontScale);
        const { getCurrentRoute } = await renderParking();
        await pressControl('Walk: Staff Lot');
        expect(getCurrentRoute()).toEqual({
            name: 'Directions',
            params: { parkingLotId: 'staff' },
        });
    });

    it('says when the campus has no lots', async () => {
        stubApi('GET /parking-lots', []);
        await renderScreen(ParkingScreen);
        expect(await screen.findByText('No parking lots listed')).toBeOnTheScreen();
    });

    it('offers Retry after a server error', async () => {
        stubApiError('GET /parking-lots');
        await renderScreen(ParkingScreen);
        expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });
});
