import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { ALERT_CATEGORIES } from '../../../../../dev/testing/alertBuilders';
import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import { setAppState } from '../../../../../dev/testing/appState';
import { CAMPUSES } from '../../../../../dev/testing/campuses';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { renderAppHook } from '../../../../../dev/testing/renderAppHook';
import { useDeviceSync } from '../../../hooks/useDeviceSync';
import { DAY_MS } from '../../../lib/dateTime';

const SETTINGS_URL = 'campusguide://settings/alerts';
const NORTH_ADVISORIES = { campusId: 'north', categories: ['safety', 'weather'] };
const FAILURE_PATTERN = /couldn't set up emergency notifications/;

let requests;
let services;

beforeEach(() => {
    stubApi('GET /campuses', CAMPUSES);
    stubApi('GET /alert-categories', ALERT_CATEGORIES);
    requests = stubApi('PUT /devices/:installationId', {});
    services = createFakeServices();
});

function waitForRegistration(expectedFields) {
    return waitFor(() => expect(requests.at(-1)?.body).toMatchObject(expectedFields));
}

async function renderRegisteredApp(options) {
    const result = await renderApp({ services, ...options });
    await waitForRegistration({ subscriptions: [NORTH_ADVISORIES] });
    await waitFor(async () =>
        expect(await services.storage.getItem('store:deviceRegistration')).toContain('weather'),
    );
    return result;
}

function setSwitch(name, value) {
    fireEvent(screen.getByLabelText(name), 'valueChange', value);
}

test('a fresh install registers for the advisories of its campus', async () => {
    await renderRegisteredApp();

    expect(requests.at(-1).body).toEqual({
        pushToken: services.push.pushToken,
        platform: 'ios',
        subscriptions: [NORTH_ADVISORIES],
    });
});

test('the device registers for emergencies even when the categories fail to load', async () => {
    stubApiError('GET /alert-categories');

    await renderApp({ services });

    await waitForRegistration({ subscriptions: [] });
});

test('a new token is registered under the same installation id', async () => {
    await renderRegisteredApp();

    act(() => services.push.rotateToken());

    await waitForRegistration({ pushToken: services.push.pushToken });
    expect(new Set(requests.map(request => request.params.installationId)).size).toBe(1);
});

test.each([
    [6, 0],
    [7, 1],
])('a registration that is %d days old is repeated %d times', async (dayCount, expectedCount) => {
    const settings = { pushToken: services.push.pushToken, subscriptions: [NORTH_ADVISORIES] };
    const registration = { ...settings, savedAt: Date.now() - dayCount * DAY_MS };

    const { queryClient } = await renderAppHook(useDeviceSync, {
        services,
        settings,
        stores: { deviceRegistration: { registration } },
    });

    await waitFor(() => expect(queryClient.getQueryData(['deviceRegistration'])).toBeDefined());
    expect(requests).toHaveLength(expectedCount);
});

test('a switch changes the subscription of the chosen campus only', async () => {
    await renderRegisteredApp({ url: SETTINGS_URL });

    fireEvent.press(await screen.findByRole('radio', { name: 'Harbor Campus' }));
    setSwitch('IT services', true);

    await waitForRegistration({
        subscriptions: [NORTH_ADVISORIES, { campusId: 'harbor', categories: ['it-services'] }],
    });
});

test('emergencies are shown as always on, with no switch', async () => {
    await renderRegisteredApp({ url: SETTINGS_URL });

    expect(screen.getByText('Always on')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Emergencies')).toBeNull();
});

test('a change made offline reaches the server on reconnect', async () => {
    await renderRegisteredApp({ url: SETTINGS_URL });
    act(() => services.network.setOnline(false));
    setSwitch('Weather', false);
    await screen.findByText(/^Saved on this phone/);

    act(() => services.network.setOnline(true));

    await waitForRegistration({ subscriptions: [{ campusId: 'north', categories: ['safety'] }] });
});

test('choosing a new campus offers its advisories', async () => {
    await renderRegisteredApp();
    fireEvent.press(screen.getByRole('button', { name: /change campus/i }));
    fireEvent.press(await screen.findByRole('radio', { name: /Harbor Campus/ }));

    fireEvent.press(await screen.findByText('Subscribe'));

    await waitForRegistration({
        subscriptions: [NORTH_ADVISORIES, { ...NORTH_ADVISORIES, campusId: 'harbor' }],
    });
});

test('Home reports a failed registration until a retry succeeds', async () => {
    services.push.setRegistrationError(new Error('SERVICE_NOT_AVAILABLE'));
    await renderApp({ services });
    await screen.findByText(FAILURE_PATTERN);
    services.push.setRegistrationError(null);

    fireEvent.press(screen.getByText('Try again'));

    await waitFor(() => expect(screen.queryByText(FAILURE_PATTERN)).toBeNull());
});

test('"Turn on" asks for permission, and only then is the device registered', async () => {
    services.push.setPermissionStatus('undetermined');
    await renderApp({ services });
    const button = await screen.findByText('Turn on');
    expect(requests).toEqual([]);

    fireEvent.press(button);

    await waitForRegistration({ pushToken: services.push.pushToken });
});

test('Settings links a denied permission to the system settings', async () => {
    services.push.setPermissionStatus('denied');
    await renderApp({ services, url: 'campusguide://settings' });

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(services.linking.settingsOpenCount).toBe(1);
});

test('a permission granted in the system settings registers the device on return', async () => {
    services.push.setPermissionStatus('denied');
    await renderApp({ services });
    await screen.findByText('Open Settings');
    await act(async () => setAppState('background'));
    services.push.setPermissionStatus('granted');

    await act(async () => setAppState('active'));

    await waitForRegistration({ pushToken: services.push.pushToken });
});
