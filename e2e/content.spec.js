import { addReminder, findFutureEvent } from './support/events';
import { expect, test } from './support/fixtures';

test('acceptance 11: with notifications denied, a toast links to Settings and no reminder is saved', async ({
    app,
    page,
}) => {
    const event = await findFutureEvent(app);
    await app.launch({
        path: `/events/${event.id}`,
        configureServices: services => services.reminders.setPermitted(false),
    });

    await addReminder(page);
    await expect(page.getByText('Allow notifications to get reminders.')).toBeVisible();
    await page.getByRole('button', { name: 'Settings' }).click();

    expect(await app.evaluateServices(services => services.linking.settingsOpenCount)).toBe(1);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('tab', { name: 'Favourites' }).click();
    await page.getByRole('radio', { name: 'Reminders' }).click();
    await expect(page.getByText('No reminders yet')).toBeVisible();
});

test('a tapped reminder notification opens its event', async ({ app, page }) => {
    const event = await findFutureEvent(app);
    await app.launch();
    await app.waitForRequests();

    await app.evaluateServices(
        (services, eventId) => services.reminders.tapNotification(eventId),
        event.id,
    );

    await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});

test('an article listed on Home opens after an offline restart', async ({ app, page }) => {
    const [article] = (await app.requestApi('GET /news?campusId=north')).items;
    await app.launch();
    await expect(page.getByText(article.title)).toBeVisible();

    await app.launch({ isOffline: true });
    await page.getByRole('button', { name: article.title }).click();

    await expect(page.getByText(article.summary)).toBeVisible();
});

test('swiping in the photo viewer shows the next photo', async ({ app, page }) => {
    const [album] = await app.requestApi('GET /albums');
    await app.launch({ path: `/photos/${album.id}/${album.photos[0].id}` });
    await expect(page.getByText(album.photos[0].caption)).toBeVisible();

    await page.mouse.move(360, 420);
    await page.mouse.down();
    await page.mouse.move(20, 420, { steps: 12 });
    await page.mouse.up();

    await expect(page.getByText(album.photos[1].caption)).toBeVisible();
});
