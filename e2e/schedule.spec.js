import { expect, test } from './support/fixtures';
import { allowLocation } from './support/map';
import { buildTestAuthSession, submitSignIn } from './support/signIn';

const SESSIONS_PATH = '/me/class-sessions';
const SIGNED_IN_SCHEDULE = { path: '/schedule', authSession: buildTestAuthSession() };

function locateMeeting(page) {
    return page.getByRole('button', { name: /^Organic Chemistry,/ }).first();
}

test('acceptance 6: signing in lists the sessions, and instructor email opens the composer', async ({
    app,
    page,
}) => {
    await app.launch();
    await page.getByRole('button', { name: 'Schedule', exact: true }).click();
    await expect(page.getByText('Sign in to see your classes')).toBeVisible();

    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await submitSignIn(page);
    await locateMeeting(page).click();
    await page.getByRole('button', { name: /^Email/ }).click();

    await expect
        .poll(() => app.evaluateServices(({ linking }) => linking.openedUrls))
        .toEqual(['mailto:faculty@larkspur.example']);
});

test('acceptance 7: reopening offline shows the cached sessions with "Last updated"', async ({
    app,
    page,
}) => {
    await app.launch(SIGNED_IN_SCHEDULE);
    await expect(locateMeeting(page)).toBeVisible();

    await app.launch({ path: '/schedule', isOffline: true });

    await expect(page.getByText(/Last updated \d\d:\d\d/)).toBeVisible();
    await expect(locateMeeting(page)).toBeVisible();
});

test('a 401 opens sign-in, which returns to the schedule', async ({ app, page }) => {
    const authSession = { ...buildTestAuthSession(), accessToken: 'revoked-token' };
    await app.launch({ path: '/schedule', authSession });

    await submitSignIn(page);

    await expect(locateMeeting(page)).toBeVisible();
});

test('the next-class card says when to leave and opens directions', async ({ app, page }) => {
    await app.launch({ authSession: buildTestAuthSession(), configureServices: allowLocation });
    await expect(page.getByText(/Leave (by|now)/)).toBeVisible();

    await page.getByRole('button', { name: /^Directions to/ }).click();

    await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test.describe('on a device in Tokyo', () => {
    test.use({ timezoneId: 'Asia/Tokyo' });

    test('a Monday 14:00 class stays there across a daylight-saving change', async ({
        app,
        page,
    }) => {
        const dates = { startDate: '2024-03-04', endDate: '2024-03-15' };
        const times = { days: ['MO'], start: '14:00', end: '15:00' };
        await app.stubApi('/terms', [{ id: 'past', name: 'Past', noClassDates: [], ...dates }]);
        await app.stubApi(SESSIONS_PATH, ([classSession]) => [
            { ...classSession, termId: 'past', ...dates, ...times },
        ]);
        await app.launch(SIGNED_IN_SCHEDULE);
        const mondayMeeting = page.getByRole('button', { name: 'Monday, 2:00 – 3:00 PM' });
        await expect(page.getByRole('heading', { name: 'Mar 11 – 15' })).toBeVisible();
        await expect(mondayMeeting).toBeVisible();

        await page.getByRole('button', { name: 'Previous week' }).click();

        await expect(page.getByRole('heading', { name: 'Mar 4 – 8' })).toBeVisible();
        await expect(mondayMeeting).toBeVisible();
    });
});
