import { expect, test } from './support/fixtures';

const GREY = 'rgb(128, 134, 142)';

const setFeedMode = (app, mode) => app.requestApi('POST /dev/buses', { data: { mode } });
const getRouteSheet = page => page.getByRole('group', { name: 'bus route' });

async function openBlueLoopStop({ app, page }) {
    await app.launch({ path: '/buses' });
    await page.getByRole('button', { name: /^Blue Loop/ }).click();
    await page.getByRole('button', { name: /^Library East/ }).click();
    await expect(page.getByRole('heading', { name: 'Library East' })).toBeVisible();
}

test.afterEach(({ app }) => setFeedMode(app, 'live'));

test('acceptance 4: a 3-minute-old vehicle is grey, with "Live data delayed"', async ({
    app,
    page,
}) => {
    await setFeedMode(app, 'stale');

    await openBlueLoopStop({ app, page });

    const vehicle = page.getByRole('img', { name: 'Blue Loop bus, position out of date' }).first();
    await expect(vehicle.getByTestId('vehicle-body')).toHaveCSS('background-color', GREY);
    await expect(getRouteSheet(page).getByText('Live data delayed')).toBeVisible();
});

test('acceptance 5: a stop with an arrival of 1 minute shows "Due"', async ({ app, page }) => {
    await setFeedMode(app, 'approaching');
    const [arrival] = await app.requestApi('GET /stops/north:library/arrivals?routeId=north:blue');
    expect(arrival.etaMinutes).toBe(1);

    await openBlueLoopStop({ app, page });

    await expect(page.getByRole('img', { name: /^Blue Loop due/ })).toContainText('Due');
});

test('a route shows "No buses running now" when the feed has no vehicles', async ({
    app,
    page,
}) => {
    await setFeedMode(app, 'empty');

    await app.launch({ path: '/bus-routes/north:blue' });

    await expect(getRouteSheet(page).getByText('No buses running now')).toBeVisible();
});

test('a route shows "Live data delayed" when an empty feed starts to fail', async ({
    app,
    page,
}) => {
    await setFeedMode(app, 'empty');
    await setFeedMode(app, 'failing');

    await app.launch({ path: '/bus-routes/north:blue' });

    await expect(getRouteSheet(page).getByText('Live data delayed')).toBeVisible();
});

test('a starred stop shows its arrivals on Home after a restart', async ({ app, page }) => {
    await openBlueLoopStop({ app, page });
    await page.getByRole('button', { name: 'Star Library East' }).click();

    await app.launch();

    await expect(page.getByRole('button', { name: /^Library East/ })).toContainText('min');
});
