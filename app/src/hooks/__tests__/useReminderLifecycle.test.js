import { act, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { stubApi, stubApiError } from '../../../../dev/testing/api';
import { buildEvent, setUpContent } from '../../../../dev/testing/contentBuilders';
import { advanceTime } from '../../../../dev/testing/interactions';
import { renderAppHook } from '../../../../dev/testing/renderAppHook';
import { buildReminder, buildReminderNotification } from '../../lib/reminders';
import { useReminderStore } from '../../stores/reminderStore';
import { useReminderLifecycle } from '../useReminderLifecycle';

const savedReminder = buildReminder(buildEvent(), 30);
const savedNotification = buildReminderNotification(savedReminder);

/** Starts with a scheduled reminder, and resolves once its event has been requested. */
async function renderLifecycle() {
    const services = createFakeServices();
    await services.reminders.scheduleNotification(savedNotification);
    const stores = { reminders: { reminders: [savedReminder] } };
    const rendered = await renderAppHook(useReminderLifecycle, { services, stores });
    await waitFor(() => expect(rendered.queryClient.isFetching()).toBe(0));
    await advanceTime(10);
    return rendered;
}

beforeEach(setUpContent);

test('useReminderLifecycle keeps the one notification of an unchanged event', async () => {
    const { services } = await renderLifecycle();

    expect(services.reminders.listNotifications()).toEqual([savedNotification]);
});

test('useReminderLifecycle reschedules the reminder of a moved event', async () => {
    stubApi('GET /events/club-fair', buildEvent({ start: '2027-01-11T19:00:00Z' }));
    const { services } = await renderLifecycle();

    expect(services.reminders.listNotifications()).toEqual([
        { ...savedNotification, time: Date.parse('2027-01-11T18:30:00Z') },
    ]);
});

test("useReminderLifecycle cancels the reminder on the API's own 404", async () => {
    stubApiError('GET /events/club-fair', 404, 'event_not_found');
    const { services } = await renderLifecycle();

    expect(services.reminders.listNotifications()).toEqual([]);
    expect(useReminderStore.getState().reminders).toEqual([
        { ...savedReminder, isUnavailable: true },
    ]);
});

test.each([
    [404, 'not_found'],
    [500, 'internal_error'],
])('useReminderLifecycle keeps the reminder on %d %s', async (status, code) => {
    stubApiError('GET /events/club-fair', status, code);
    const { services } = await renderLifecycle();

    expect(services.reminders.listNotifications()).toEqual([savedNotification]);
});

test('useReminderLifecycle opens the event of a tapped notification', async () => {
    const { services, getCurrentRoute } = await renderLifecycle();

    act(() => services.reminders.tapNotification('club-fair'));

    expect(getCurrentRoute()).toEqual({ name: 'Event', params: { eventId: 'club-fair' } });
});
