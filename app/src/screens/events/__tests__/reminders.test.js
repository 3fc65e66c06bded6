import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { stubApi } from '../../../../../dev/testing/api';
import {
    buildContentTimestamp,
    buildEvent,
    setUpContent,
} from '../../../../../dev/testing/contentBuilders';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { buildReminder } from '../../../lib/reminders';
import { useReminderStore } from '../../../stores/reminderStore';
import { EventScreen } from '../EventScreen';
import { ReminderList } from '../ReminderList';

const params = { eventId: 'club-fair' };

async function chooseLeadTime(name, buttonText = 'Add reminder') {
    fireEvent.press(await screen.findByText(buttonText));
    await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

function listNotificationTimes(services) {
    return services.reminders.listNotifications().map(({ time }) => new Date(time).toISOString());
}

beforeEach(setUpContent);

test('acceptance 11: with notifications denied, a toast links to Settings and nothing is saved', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({
        granted: false,
        canAskAgain: false,
    });
    await renderDeviceApp({ url: 'campusguide://events/club-fair' });

    await chooseLeadTime('30 minutes before');
    await screen.findByText('Allow notifications to get reminders.');
    fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(useReminderStore.getState().reminders).toEqual([]);
});

test('adding a reminder schedules a notification at the lead time', async () => {
    const { services } = await renderScreen(EventScreen, { params });

    await chooseLeadTime('30 minutes before');

    expect(services.reminders.listNotifications()).toEqual([
        {
            notificationId: 'event-reminder:club-fair',
            eventId: 'club-fair',
            title: 'Spring club fair',
            body: 'Starts in 30 minutes · Student Union',
            time: Date.parse('2027-01-11T17:30:00Z'),
        },
    ]);
});

test('a reminder fires at the right moment on a device whose clock is 5 minutes slow', async () => {
    const { services } = await renderScreen(EventScreen, {
        params,
        stores: { serverClock: { offsetMs: 300_000 } },
    });

    await chooseLeadTime('30 minutes before');

    expect(listNotificationTimes(services)).toEqual(['2027-01-11T17:25:00.000Z']);
});

test('a double tap leaves one notification and one reminder', async () => {
    const { services } = await renderScreen(EventScreen, { params });
    fireEvent.press(await screen.findByText('Add reminder'));
    const option = await screen.findByRole('radio', { name: '10 minutes before' });

    await act(async () => {
        fireEvent.press(option);
        fireEvent.press(option);
    });

    expect(listNotificationTimes(services)).toEqual(['2027-01-11T17:50:00.000Z']);
    expect(useReminderStore.getState().reminders).toHaveLength(1);
});

test('changing the lead time after a restart leaves one notification', async () => {
    const { services, unmount } = await renderScreen(EventScreen, { params });
    await chooseLeadTime('30 minutes before');
    unmount();
    await renderScreen(EventScreen, { services, params });

    await chooseLeadTime('1 hour before', 'Reminder set');

    expect(listNotificationTimes(services)).toEqual(['2027-01-11T17:00:00.000Z']);
});

test('removing a reminder cancels its notification', async () => {
    const { services } = await renderScreen(EventScreen, { params });
    await chooseLeadTime('30 minutes before');

    await fireEventAsync.press(screen.getByRole('button', { name: 'Remove reminder' }));

    expect(listNotificationTimes(services)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Add reminder' })).toBeOnTheScreen();
});

test('a lead time that has passed is disabled', async () => {
    stubApi('GET /events/club-fair', buildEvent({ start: buildContentTimestamp(45) }));
    await renderScreen(EventScreen, { params });

    fireEvent.press(await screen.findByText('Add reminder'));

    expect(await screen.findByRole('radio', { name: /1 hour before/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '30 minutes before' })).toBeEnabled();
});

test('a scheduling failure is shown and saves no reminder', async () => {
    const services = createFakeServices();
    jest.spyOn(services.reminders, 'scheduleNotification').mockRejectedValue(
        new Error('unavailable'),
    );
    await renderScreen(EventScreen, { services, params });

    await chooseLeadTime('30 minutes before');

    expect(screen.getByText(/Couldn't set the reminder/)).toBeOnTheScreen();
    expect(useReminderStore.getState().reminders).toEqual([]);
});

test('ReminderList opens the event of a reminder', async () => {
    const stores = { reminders: { reminders: [buildReminder(buildEvent(), 30)] } };
    const { getCurrentRoute } = await renderScreen(ReminderList, { stores });

    fireEvent.press(await screen.findByText('Jan 11, 12:00 PM · 30 minutes before'));

    expect(getCurrentRoute()).toEqual({ name: 'Event', params });
});

test('ReminderList marks the reminder of a removed event and can remove it', async () => {
    const reminder = { ...buildReminder(buildEvent(), 30), isUnavailable: true };
    await renderScreen(ReminderList, { stores: { reminders: { reminders: [reminder] } } });
    expect(screen.getByText(/^Unavailable/)).toBeOnTheScreen();

    await fireEventAsync.press(
        screen.getByRole('button', { name: 'Remove reminder for Spring club fair' }),
    );

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});
