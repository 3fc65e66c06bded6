import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
    ALERT_CATEGORIES,
    buildAlert,
    buildPushData,
} from '../../../../../dev/testing/alertBuilders';
import { stubApi } from '../../../../../dev/testing/api';
import { CAMPUSES } from '../../../../../dev/testing/campuses';
import { setDeviceOnline } from '../../../../../dev/testing/nativeMocks/netInfo';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';
import { buildTimestamp } from '../../../../../dev/testing/timestamps';
import bundledContent from '../../../../assets/emergency.json';

function buildNotification(alert) {
    return { request: { content: { data: buildPushData(alert) } } };
}

async function openEmergencyScreen() {
    const [button] = await screen.findAllByRole('button', { name: /^Emergency( help|$)/ });
    fireEvent.press(button);
}

beforeEach(() => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(null);
    stubApi('GET /campuses', CAMPUSES);
    stubApi('GET /alert-categories', ALERT_CATEGORIES);
});

test('acceptance 1: a fresh install shows the checklist and calls a contact offline', async () => {
    const [item] = bundledContent.checklistItems;
    const contact = bundledContent.emergencyContacts.at(-1);
    setDeviceOnline(false);
    await renderDeviceApp({ settings: null });

    await openEmergencyScreen();
    fireEvent.press(await screen.findByText(item.scenario));
    expect(screen.getByRole('checkbox', { name: item.text })).not.toBeChecked();
    fireEvent.press(screen.getByRole('radio', { name: 'Contacts' }));
    await act(async () => fireEvent.press(screen.getByText(contact.phone)));

    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${contact.phone.replace(/[^\d+]/g, '')}`);
});

// The server's half of this check, recipient selection, runs in e2e/alerts.spec.js.
test("acceptance 9: a device subscribed to one campus shows another's emergency", async () => {
    const requests = stubApi('PUT /devices/:installationId', {});
    await renderDeviceApp();
    await waitFor(() =>
        expect(requests.at(-1)?.body).toEqual({
            pushToken: 'device-push-token',
            platform: Platform.OS,
            subscriptions: [{ campusId: 'north', categories: ['safety', 'weather'] }],
        }),
    );

    const [receiveNotification] = jest.mocked(Notifications.addNotificationReceivedListener).mock
        .lastCall;
    await act(async () =>
        receiveNotification(buildNotification(buildAlert({ campusId: 'harbor' }))),
    );

    expect(await screen.findByTestId('alert-banner')).toHaveTextContent(/Gas leak.*Harbor Campus/);
});

test('acceptance 12: an expiring alert leaves the banner and moves to History', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    stubApi('GET /alerts', [buildAlert({ expiresAt: buildTimestamp(180_000) })]);
    await renderDeviceApp();
    await screen.findByTestId('alert-banner');

    await act(async () => jest.advanceTimersByTime(180_000));

    await waitFor(() => expect(screen.queryByTestId('alert-banner')).toBeNull());
    await openEmergencyScreen();
    fireEvent.press(await screen.findByRole('radio', { name: 'Alerts' }));
    expect(within(screen.getByTestId('alert-history')).getByText(/Expired/)).toBeOnTheScreen();
});

test("a cold start from a notification shows the notification's text offline", async () => {
    setDeviceOnline(false);
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue({
        notification: buildNotification(buildAlert()),
    });

    await renderDeviceApp();

    expect(await screen.findByText(buildAlert().body)).toBeOnTheScreen();
});
