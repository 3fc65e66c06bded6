import { fireEvent, screen } from '@testing-library/react-native';

import { buildAdvisory, buildAlert } from '../../../../../dev/testing/alertBuilders';
import { stubApi, stubApiError, stubApiOffline } from '../../../../../dev/testing/api';
import { CAMPUSES } from '../../../../../dev/testing/campuses';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { AlertScreen } from '../AlertScreen';

function renderAlertScreen(alertId = 'gas-leak') {
    stubApi('GET /campuses', CAMPUSES);
    return renderScreen(AlertScreen, { params: { alertId } });
}

test('AlertScreen shows the full text at 200% text size', async () => {
    setFontScale(2);
    stubApi('GET /alerts/gas-leak', buildAlert());

    await renderAlertScreen();

    expect(await screen.findByText(buildAlert().body)).toBeOnTheScreen();
});

test("AlertScreen shows times in the time zone of the alert's campus", async () => {
    const alert = buildAlert({ campusId: 'harbor', issuedAt: '2020-01-10T15:00:00Z' });
    stubApi('GET /alerts/gas-leak', alert);

    await renderAlertScreen();

    expect(await screen.findByText('Jan 10, 10:00 AM')).toBeOnTheScreen();
});

test('AlertScreen links an active emergency to the checklist', async () => {
    stubApi('GET /alerts/gas-leak', buildAlert());
    const { getCurrentRoute } = await renderAlertScreen();

    fireEvent.press(await screen.findByText('Emergency checklist'));

    expect(getCurrentRoute()).toEqual({ name: 'Emergency', params: { tab: 'checklist' } });
});

test('AlertScreen offers no emergency call for an advisory', async () => {
    stubApi('GET /alerts/icy-paths', buildAdvisory());

    await renderAlertScreen('icy-paths');

    await screen.findByText(buildAdvisory().body);
    expect(screen.queryByText(/^Call /)).toBeNull();
});

test('AlertScreen shows the all-clear of a cancelled emergency', async () => {
    const cancellation = { status: 'cancelled', cancellationMessage: 'The leak is fixed.' };
    stubApi('GET /alerts/gas-leak', buildAlert(cancellation));

    await renderAlertScreen();

    expect(await screen.findByText('The leak is fixed.')).toBeOnTheScreen();
    expect(screen.getByText('Emergency · All clear')).toBeOnTheScreen();
});

test('AlertScreen shows the listed copy when its own request fails', async () => {
    stubApi('GET /alerts', [buildAlert()]);
    stubApiOffline('GET /alerts/gas-leak');

    await renderAlertScreen();

    expect(await screen.findByText(buildAlert().body)).toBeOnTheScreen();
});

test('AlertScreen leads from an unknown alert to the alert list', async () => {
    stubApiError('GET /alerts/gas-leak', 404, 'alert_not_found');
    const { getCurrentRoute } = await renderAlertScreen();

    fireEvent.press(await screen.findByText('See all alerts'));

    expect(getCurrentRoute()).toEqual({ name: 'Emergency', params: { tab: 'alerts' } });
});

test('AlertScreen leads to Emergency when the alert cannot load', async () => {
    stubApiOffline('GET /alerts/gas-leak');
    const { getCurrentRoute } = await renderAlertScreen();
    await screen.findByText("You're offline");

    fireEvent.press(screen.getByRole('button', { name: 'Emergency help' }));

    expect(getCurrentRoute().name).toBe('Emergency');
});
