import { act } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { stubApi } from '../../../../dev/testing/api';
import { setAppState } from '../../../../dev/testing/appState';
import { renderAppHook } from '../../../../dev/testing/renderAppHook';
import { useApiClient } from '../useApiClient';
import { useCurrentTime } from '../useCurrentTime';

const DEVICE_TIME = Date.parse('2026-03-02T12:00:00Z');
const INTERVAL_MS = 1000;

const renderCurrentTime = options => renderAppHook(() => useCurrentTime(INTERVAL_MS), options);
const advanceTime = durationMs => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
    jest.useFakeTimers({ now: DEVICE_TIME });
});

test('useCurrentTime advances every intervalMs', async () => {
    const { result } = await renderCurrentTime();

    advanceTime(INTERVAL_MS);

    expect(result.current).toBe(DEVICE_TIME + INTERVAL_MS);
});

test('useCurrentTime pauses in the background and catches up on return', async () => {
    const { result } = await renderCurrentTime();

    setAppState('background');
    advanceTime(5 * INTERVAL_MS);
    expect(result.current).toBe(DEVICE_TIME);
    setAppState('active');

    expect(result.current).toBe(DEVICE_TIME + 5 * INTERVAL_MS);
});

test('useCurrentTime pauses while its screen is hidden', async () => {
    const { result, navigation } = await renderCurrentTime();

    act(() => navigation.navigate('Weather'));
    advanceTime(5 * INTERVAL_MS);

    expect(result.current).toBe(DEVICE_TIME);
});

test("useCurrentTime follows the server's clock, also after a restart", async () => {
    const serverDate = new Date(DEVICE_TIME - 300_000);
    const headers = { Date: serverDate.toUTCString() };
    stubApi('GET /health', () => HttpResponse.json({}, { headers }));
    const { result: apiClient, services, unmount } = await renderAppHook(useApiClient);
    const request = apiClient.current.get('/health');
    await act(() => jest.advanceTimersByTimeAsync(0));
    await request;
    unmount();

    const { result } = await renderCurrentTime({ services });

    expect(result.current).toBe(serverDate.getTime());
});
