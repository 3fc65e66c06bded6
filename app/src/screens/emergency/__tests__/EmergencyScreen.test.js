import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { buildAdvisory, buildAlert } from '../../../../../dev/testing/alertBuilders';
import { stubApi, stubApiError, stubApiOffline } from '../../../../../dev/testing/api';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { buildTimestamp } from '../../../../../dev/testing/timestamps';
import { EmergencyScreen } from '../EmergencyScreen';

const EMERGENCY_CONTENT = {
    checklistItems: [
        { id: 'alarm', scenario: 'Fire', text: 'Pull the alarm', order: 1 },
        { id: 'leave', scenario: 'Fire', text: 'Leave the building', order: 2 },
        { id: 'climb', scenario: 'Flood', text: 'Go uphill', order: 3 },
    ],
    emergencyContacts: [
        { id: 'services', campusId: null, label: 'Emergency services', phone: '112', order: 1 },
        { id: 'desk', campusId: 'north', label: 'Security desk', phone: '555-0100', order: 2 },
    ],
};

function renderTab(tab, { stores, ...options } = {}) {
    return renderScreen(EmergencyScreen, {
        params: { tab },
        stores: { emergencyContent: EMERGENCY_CONTENT, ...stores },
        ...options,
    });
}

function buildProgressStore(...itemIds) {
    const checklistProgress = itemIds.map(itemId => ({ itemId, done: true, updatedAt: '' }));
    return { checklistProgress: { checklistProgress } };
}

test('the default tab is Alerts when an emergency is known', async () => {
    const receivedPushes = [{ alert: buildAlert(), receivedAt: Date.now() }];

    await renderTab(undefined, { stores: { receivedPushes: { receivedPushes } } });

    expect(screen.getByRole('radio', { name: 'Alerts · 1' })).toBeChecked();
});

test('the default tab is Checklist when no alert is known', async () => {
    await renderTab(undefined);

    expect(screen.getByRole('radio', { name: 'Checklist' })).toBeChecked();
});

test('Alerts separates active alerts from history', async () => {
    stubApi('GET /alerts', [
        buildAdvisory(),
        buildAlert({ status: 'cancelled', updatedAt: buildTimestamp(-60_000) }),
    ]);

    await renderTab('alerts');

    const activeAlerts = within(await screen.findByTestId('active-alerts'));
    expect(activeAlerts.getByText('Paths are icy')).toBeOnTheScreen();
    expect(within(screen.getByTestId('alert-history')).getByText(/All clear/)).toBeOnTheScreen();
});

test('Alerts says so when none is active', async () => {
    stubApi('GET /alerts', []);

    await renderTab('alerts');

    expect(await screen.findByText('No active alerts')).toBeOnTheScreen();
});

test('Alerts stops claiming that none is active after a failed refresh', async () => {
    stubApi('GET /alerts', []);
    const { queryClient } = await renderTab('alerts');
    await screen.findByText('No active alerts');
    stubApiError('GET /alerts');

    await act(() => queryClient.refetchQueries());

    expect(await screen.findByText('None when last checked')).toBeOnTheScreen();
});

test('Alerts keeps the call button when offline with no cache', async () => {
    stubApiOffline('GET /alerts');

    await renderTab('alerts');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Call 112')).toBeOnTheScreen();
});

test('a tick persists across a restart', async () => {
    const { services, unmount } = await renderTab('checklist');
    fireEvent.press(screen.getByText('Fire'));
    await act(async () => fireEvent.press(screen.getByText('Pull the alarm')));
    unmount();

    await renderTab('checklist', { services });

    expect(screen.getByRole('checkbox', { name: 'Pull the alarm' })).toBeChecked();
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('"Reset ticks" clears only its own scenario', async () => {
    await renderTab('checklist', { stores: buildProgressStore('alarm', 'climb') });

    fireEvent.press(screen.getAllByText('Reset ticks')[0]);

    expect(screen.getByRole('checkbox', { name: 'Pull the alarm' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Go uphill' })).toBeChecked();
});

test('the call button dials the first university-wide contact at 200% text size', async () => {
    setFontScale(2);
    const { services } = await renderTab('checklist');

    await act(async () => fireEvent.press(screen.getByText('Call 112')));

    expect(services.linking.openedUrls).toEqual(['tel:112']);
});

test('a device that cannot call offers the number to copy', async () => {
    const services = createFakeServices();
    services.linking.setCanPlaceCalls(false);
    await renderTab('contacts', { services });

    fireEvent.press(screen.getByText('Security desk'));
    fireEvent.press(await screen.findByText('Copy number'));

    await screen.findByText('Number copied');
    expect(services.clipboard.copiedTexts).toEqual(['555-0100']);
});
