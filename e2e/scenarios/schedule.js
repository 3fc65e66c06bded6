import { allowLocation } from '../support/map';
import { buildQueryStateScenarios } from '../support/scenarios';
import { buildTestAuthSession } from '../support/signIn';

const SESSIONS_PATH = '/me/class-sessions';
const STUDENT_SCHEDULE = { path: '/schedule', authSession: buildTestAuthSession() };

function pressButton(page, name) {
    return page.getByRole('button', { name }).first().click();
}

/** Adds a class that is in progress whenever the scenario runs. */
function addAllDayClass(classSessions) {
    const days = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
    const currentSession = classSessions.find(({ termId }) => termId === 'current');
    const allDayClass = { ...currentSession, id: 'all-day', days, start: '00:00', end: '23:59' };
    return [allDayClass, ...classSessions];
}

export const scenarios = [
    { name: 'week', ...STUDENT_SCHEDULE, expectedText: 'Last updated' },
    {
        name: 'day',
        ...STUDENT_SCHEDULE,
        interact: ({ page }) => pressButton(page, /^Thursday,/),
        expectedText: 'Linear Algebra',
    },
    {
        name: 'day-in-progress',
        ...STUDENT_SCHEDULE,
        stores: { scheduleView: { view: 'day' } },
        api: { [SESSIONS_PATH]: addAllDayClass },
    },
    {
        name: 'no-class-date',
        ...STUDENT_SCHEDULE,
        interact: ({ page }) => pressButton(page, 'Next week'),
    },
    {
        name: 'class-list',
        ...STUDENT_SCHEDULE,
        interact: ({ page }) =>
            page
                .getByRole('heading', { name: 'No fixed time' })
                .evaluate(heading => heading.scrollIntoView()),
    },
    {
        name: 'class-sheet',
        ...STUDENT_SCHEDULE,
        interact: ({ page }) => pressButton(page, /^Organic Chemistry,/),
        expectedText: 'Elena Strauß',
    },
    {
        name: 'term-picker',
        ...STUDENT_SCHEDULE,
        interact: ({ page }) => pressButton(page, /^Term:/),
        expectedText: 'Choose a term',
    },
    {
        name: 'overlap-and-weekend',
        ...STUDENT_SCHEDULE,
        api: {
            [SESSIONS_PATH]: classSessions =>
                classSessions.map(classSession =>
                    classSession.courseCode === 'CS 210'
                        ? { ...classSession, days: ['TU', 'SA'], start: '10:00' }
                        : classSession,
                ),
        },
    },
    { name: 'empty', ...STUDENT_SCHEDULE, api: { [SESSIONS_PATH]: [] } },
    { name: 'signed-out', path: '/schedule', expectedText: 'Sign in to see your classes' },
    { name: 'faculty', path: '/schedule', authSession: buildTestAuthSession('faculty') },
    {
        name: 'expired',
        ...STUDENT_SCHEDULE,
        async interact({ app, page }) {
            const authSession = { ...buildTestAuthSession(), expiresAt: '2020-01-01T00:00:00Z' };
            await page.getByText('Last updated').waitFor();
            await app.launch({ path: '/schedule', authSession });
            await page.getByRole('textbox', { name: 'University email' }).waitFor();
            await pressButton(page, 'Back');
        },
        expectedText: 'Showing your saved schedule',
    },
    ...buildQueryStateScenarios({ name: 'week', ...STUDENT_SCHEDULE, apiPaths: [SESSIONS_PATH] }),
    {
        name: 'next-class',
        authSession: buildTestAuthSession(),
        configureServices: allowLocation,
        expectedText: 'min walk',
    },
];
