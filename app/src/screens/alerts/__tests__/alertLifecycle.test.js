import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildAdvisory, buildAlert, buildPushData } from '../../../../../dev/testing/alertBuilders';
import { stubApi, stubApiOffline } from '../../../../../dev/testing/api';
import { setAppState } from '../../../../../dev/testing/appState';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { buildTimestamp } from '../../../../../dev/testing/timestamps';

const POLL_INTERVAL_MS = 30_000;

function emitPush(services, alert) {
    return act(async () => services.push.emitMessage(buildPushData(alert)));
}

test('a pushed emergency shows in the banner while the server is unreachable', async () => {
    stubApiOffline('GET /alerts');
    const { services } = await renderApp();

    await emitPush(services, buildAlert());

    expect(await screen.findByTestId('alert-banner')).toHaveTextContent(/Gas leak/);
});

test('a pushed all-clear removes the banner while the server is unreachable', async () => {
    stubApi('GET /alerts', [buildAlert()]);
    const { services } = await renderApp();
    await screen.findByTestId('alert-banner');
    stubApiOffline('GET /alerts');

    await emitPush(services, buildAlert({ status: 'cancelled', updatedAt: buildTimestamp(0) }));

    expect(screen.queryByTestId('alert-banner')).toBeNull();
});

test('polling shows a new emergency without a push', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    stubApi('GET /alerts', [buildAdvisory()]);
    await renderApp();
    await screen.findByTestId('alert-banner');
    stubApi('GET /alerts', [buildAlert()]);

    await act(async () => jest.advanceTimersByTime(POLL_INTERVAL_MS));

    expect(await screen.findByText(buildAlert().title)).toBeOnTheScreen();
});

test('polling stops in the background', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const requests = stubApi('GET /alerts', [buildAlert()]);
    await renderApp();
    await screen.findByTestId('alert-banner');
    await act(async () => setAppState('background'));
    const requestCount = requests.length;

    await act(async () => jest.advanceTimersByTime(POLL_INTERVAL_MS));

    expect(requests).toHaveLength(requestCount);
});

test('a new advisory is announced once', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const { services } = await renderApp();

    await emitPush(services, buildAdvisory());
    await emitPush(services, buildAdvisory());

    expect(announce.mock.calls).toEqual([['Advisory: Paths are icy']]);
});

test('an emergency that arrives on another screen opens from a toast', async () => {
    const { services } = await renderApp({ url: 'campusguide://settings' });
    await emitPush(services, buildAlert());

    fireEvent.press(await screen.findByText('View'));

    expect(await screen.findByText(buildAlert().body)).toBeOnTheScreen();
});

test('a pushed emergency that the server has since ended does not return without the cache', async () => {
    const receivedPushes = [{ alert: buildAlert(), receivedAt: Date.now() - 3_600_000 }];
    stubApi('GET /alerts', [buildAdvisory()]);
    const { services, unmount } = await renderApp({
        stores: { receivedPushes: { receivedPushes } },
    });
    await screen.findByText(buildAdvisory().title);
    await act(async () => {});
    unmount();
    services.storage.items.delete('query:["alerts","list"]');
    stubApiOffline('GET /alerts');

    await renderApp({ services });

    expect(screen.queryByTestId('alert-banner')).toBeNull();
});
