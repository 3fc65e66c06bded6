import { addReminder, findFutureEvent } from '../support/events';
import { buildQueryStateScenarios } from '../support/scenarios';

async function prepareEvent({ app }) {
    return { path: `/events/${(await findFutureEvent(app)).id}` };
}

async function showReminders({ page }) {
    await page.getByRole('tab', { name: 'Favourites' }).click();
    await page.getByRole('radio', { name: 'Reminders' }).click();
}

export const scenarios = [
    { name: 'list', path: '/events' },
    {
        name: 'empty',
        path: '/events',
        api: { '/events': { items: [], nextCursor: null } },
        expectedText: 'Show all campuses',
    },
    ...buildQueryStateScenarios({ name: 'list', path: '/events', apiPaths: ['/events'] }),
    { name: 'event', prepare: prepareEvent, expectedText: 'Add reminder' },
    { name: 'event-removed', path: '/events/removed', expectedText: 'Event unavailable' },
    {
        name: 'reminder-sheet',
        prepare: prepareEvent,
        interact: ({ page }) => page.getByRole('button', { name: 'Add reminder' }).click(),
    },
    {
        name: 'reminder-set',
        prepare: prepareEvent,
        interact: ({ page }) => addReminder(page),
        expectedText: 'Reminder set',
    },
    {
        name: 'reminder-denied',
        prepare: prepareEvent,
        configureServices: services => services.reminders.setPermitted(false),
        interact: ({ page }) => addReminder(page),
        expectedText: 'Allow notifications',
    },
    { name: 'reminders-empty', interact: showReminders, expectedText: 'No reminders yet' },
    {
        name: 'reminders',
        prepare: prepareEvent,
        async interact({ page }) {
            await addReminder(page);
            await page.getByRole('button', { name: 'Back', exact: true }).click();
            await showReminders({ page });
        },
    },
];
