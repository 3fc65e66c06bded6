import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';

import { createFakeServices, TEST_API_URL } from '../../../../dev/fakes/createFakeServices';
import { createDeviceServices } from '../createDeviceServices';

const services = createDeviceServices({ apiUrl: TEST_API_URL });
const adapterNames = Object.keys(services).filter(name => typeof services[name] === 'object');

test.each(adapterNames)('the %s fake has every method of its adapter', name => {
    const fakeMethodNames = Object.keys(createFakeServices()[name]);

    expect(fakeMethodNames).toEqual(expect.arrayContaining(Object.keys(services[name])));
});

test('clipboard.copyText writes to the system clipboard', async () => {
    await services.clipboard.copyText('911');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('911');
});

test.each([
    ['notifySuccess', 'success'],
    ['notifyWarning', 'warning'],
])('haptics.%s plays the %s feedback', async (methodName, expectedType) => {
    await services.haptics[methodName]();

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(expectedType);
});

test('locale.getRegionCode returns the region of the preferred locale', () => {
    getLocales.mockReturnValueOnce([{ regionCode: 'DE' }, { regionCode: 'US' }]);

    expect(services.locale.getRegionCode()).toBe('DE');
});
