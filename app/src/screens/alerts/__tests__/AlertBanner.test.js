import { act, fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildAdvisory, buildAlert } from '../../../../../dev/testing/alertBuilders';
import { stubApi } from '../../../../../dev/testing/api';
import { CAMPUSES } from '../../../../../dev/testing/campuses';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { buildTimestamp } from '../../../../../dev/testing/timestamps';
import { lightColors } from '../../../theme/colors';
import { AlertBanner } from '../AlertBanner';

async function renderBanner(reply) {
    stubApi('GET /campuses', CAMPUSES);
    stubApi('GET /alerts', reply);
    const result = await renderScreen(<AlertBanner campusId="north" />);
    await screen.findByTestId('alert-banner');
    return result;
}

test.each([
    [buildAlert(), 'Emergency', lightColors.emergency],
    [buildAdvisory(), 'Advisory', lightColors.advisory],
])('AlertBanner shows severity by word and color (%#)', async (alert, label, backgroundColor) => {
    await renderBanner([alert]);

    expect(screen.getByText(new RegExp(`^${label} · `))).toBeOnTheScreen();
    expect(screen.getByTestId('alert-banner')).toHaveStyle({ backgroundColor });
});

test("AlertBanner names the campus of another campus's emergency", async () => {
    await renderBanner([buildAlert({ campusId: 'harbor' })]);

    expect(await screen.findByText('Harbor Campus')).toBeOnTheScreen();
});

test('AlertBanner opens its alert', async () => {
    const { getCurrentRoute } = await renderBanner([buildAdvisory(), buildAlert()]);

    fireEvent.press(screen.getByText(buildAlert().title));

    expect(getCurrentRoute()).toEqual({ name: 'Alert', params: { alertId: 'gas-leak' } });
});

test('AlertBanner links "+2 more" to the alert list', async () => {
    const alerts = [buildAlert(), buildAdvisory(), buildAdvisory({ id: 'detour' })];
    const { getCurrentRoute } = await renderBanner(alerts);

    fireEvent.press(screen.getByRole('button', { name: '+2 more' }));

    expect(getCurrentRoute()).toEqual({ name: 'Emergency', params: { tab: 'alerts' } });
});

test('AlertBanner shows a valid alert that follows an invalid one', async () => {
    await renderBanner([{ id: 'broken', severity: 'unknown' }, buildAlert()]);

    expect(screen.getByText(buildAlert().title)).toBeOnTheScreen();
});

test('AlertBanner disappears at expiresAt while offline', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const expiresAt = buildTimestamp(600_000);
    const { services } = await renderBanner([buildAlert({ expiresAt })]);
    act(() => services.network.setOnline(false));

    await act(async () => jest.advanceTimersByTime(Date.parse(expiresAt) - Date.now() - 5000));
    expect(screen.getByTestId('alert-banner')).toBeOnTheScreen();
    await act(async () => jest.advanceTimersByTime(5000));

    expect(screen.queryByTestId('alert-banner')).toBeNull();
});

test('AlertBanner uses the server clock when the device is 5 minutes ahead', async () => {
    const headers = { Date: new Date(Date.now() - 300_000).toUTCString() };
    const alert = buildAlert({
        issuedAt: buildTimestamp(-360_000),
        expiresAt: buildTimestamp(-60_000),
    });
    stubApi('GET /campuses', () => HttpResponse.json(CAMPUSES, { headers }));
    stubApi('GET /alerts', () => HttpResponse.json([alert], { headers }));

    await renderScreen(<AlertBanner campusId="north" />);

    expect(await screen.findByText(alert.title)).toBeOnTheScreen();
});
