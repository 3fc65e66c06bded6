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
