import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { setDeviceOnline } from '../../dev/testing/nativeMocks/netInfo';
import { renderApp } from '../../dev/testing/renderApp';
import { renderDeviceApp } from '../../dev/testing/renderDeviceApp';
import { useSettingsStore } from '../src/stores/settingsStore';

const findHomeTab = () => screen.findByRole('tab', { name: 'Home', selected: true });

test('the app starts offline on the production adapters and hides the splash screen', async () => {
    setDeviceOnline(false);

    await renderDeviceApp();

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('the app starts when stored values are corrupt', async () => {
    const services = createFakeServices();
    for (const key of ['store:authSession', 'store:serverClock', 'query:["weather"]']) {
        services.storage.items.set(key, '{"truncated');
    }

    await renderApp({ services });

    expect(await findHomeTab()).toBeOnTheScreen();
});

test('Back from a screen that a link opened at a cold start leads to Home', async () => {
    await renderApp({ url: 'campusguide://weather' });

    fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await findHomeTab()).toBeOnTheScreen();
});

test('a link opens Emergency before onboarding is complete', async () => {
    await renderApp({ url: 'campusguide://emergency', settings: null });

    expect(await screen.findByRole('heading', { name: 'Emergency' })).toBeOnTheScreen();
});

test('a failed save shows a toast and keeps the change in memory', async () => {
    const { services } = await renderApp();
    services.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await act(() => useSettingsStore.getState().updateSettings({ units: 'C' }));

    expect(await screen.findByText(/Couldn't save your changes/)).toBeOnTheScreen();
    expect(useSettingsStore.getState().units).toBe('C');
});

test('a launch that cannot open the storage overwrites none of the stored records', async () => {
    const services = createFakeServices();
    services.storage.getItemsByPrefix = () => Promise.reject(new Error('Database Error'));
    await renderApp({ services, settings: { campusId: 'harbor' } });
    const storedSettings = services.storage.items.get('store:settings');

    await act(() => useSettingsStore.getState().updateSettings({ units: 'C' }));

    expect(await screen.findByText(/Couldn't save your changes/)).toBeOnTheScreen();
    expect(services.storage.items.get('store:settings')).toBe(storedSettings);
});

test('Emergency opens when a cached value breaks the app-wide hooks', async () => {
    const services = createFakeServices();
    const queryKey = ['alertCategories'];
    const entry = { version: 1, queryKey, data: 'not a list', dataUpdatedAt: Date.now() };
    services.storage.items.set(`query:${JSON.stringify(queryKey)}`, JSON.stringify(entry));
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});

    await renderApp({ services, url: 'campusguide://emergency' });

    expect(console.error).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: /Call 911/ })).toBeOnTheScreen();
});
