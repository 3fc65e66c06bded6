import { screen, waitFor } from '@testing-library/react-native';

import {
    buildClassSession,
    buildInstructor,
    buildUnscheduledClassSession,
} from '../../../../../dev/testing/scheduleBuilders';
import { pressControl, renderSchedule } from './renderSchedule';

async function openClassSheet(overrides) {
    const result = await renderSchedule({ classSessions: [buildClassSession(overrides)] });
    pressControl(/Organic Chemistry,.*Monday/);
    return result;
}

test.each([
    [/^Directions/, 'Directions'],
    [/^Office/, 'Building'],
])('%s opens the %s screen for the building', async (buttonName, expectedRouteName) => {
    const { getCurrentRoute } = await openClassSheet();

    pressControl(buttonName);

    expect(getCurrentRoute()).toEqual({
        name: expectedRouteName,
        params: { buildingId: 'north-sci' },
    });
});

test('Call dials the instructor', async () => {
    const { services } = await openClassSheet();

    pressControl(/^Call/);

    await waitFor(() => expect(services.linking.openedUrls).toEqual(['tel:3125550142']));
});

test('Call offers to copy the number when the device cannot place calls', async () => {
    const { services } = await openClassSheet();
    services.linking.setCanPlaceCalls(false);

    pressControl(/^Call/);
    await screen.findByText(/can't place calls/);
    pressControl('Copy');

    expect(services.clipboard.copiedTexts).toEqual(['312-555-0142']);
});

test('missing instructor fields hide their actions', async () => {
    const office = { officeBuildingId: null, officeBuildingName: null, officeRoom: null };
    await openClassSheet({ instructor: buildInstructor({ email: null, phone: null, ...office }) });

    expect(screen.getByText('Elena Strauß')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Email|Call|Office)$/)).toBeNull();
});

test('a class without an instructor says "To be announced"', async () => {
    await openClassSheet({ instructorId: null, instructor: null });

    expect(screen.getByText('To be announced')).toBeOnTheScreen();
});

test('a class without a building has no Directions', async () => {
    await openClassSheet({ buildingId: null, buildingName: null, buildingCode: null });

    expect(screen.queryByText('Directions')).toBeNull();
});

test('a cancelled meeting names its date', async () => {
    await openClassSheet({ cancelledDates: ['2027-01-11'] });

    expect(screen.getByText('Cancelled on Monday, January 11')).toBeOnTheScreen();
});

test('a class with no fixed time opens from its own list, without Directions', async () => {
    await renderSchedule({ classSessions: [buildUnscheduledClassSession()] });
    expect(screen.getByRole('heading', { name: 'No fixed time' })).toBeOnTheScreen();

    pressControl(/Independent Research/);

    expect(screen.getByText('Elena Strauß')).toBeOnTheScreen();
    expect(screen.queryByText('Directions')).toBeNull();
});
