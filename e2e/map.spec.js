import { expect, test } from './support/fixtures';
import {
    allowLocation,
    moveUser,
    searchBuildings,
    waitForMap,
    waitForWalkingRoute,
} from './support/map';

// Rendering every frame of the following camera in software would delay the timers under test.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

// The label ignores pointer events, so the click reaches the building's footprint under it.
async function clickBuildingLabel({ app, page }, name) {
    await waitForMap({ app, page });
    await page.getByTestId('map-label').filter({ hasText: name }).click({ force: true });
}

test('acceptance 2: a building saved from the map is in Favourites until it is removed', async ({
    app,
    page,
}) => {
    await app.launch({ path: '/favorites' });
    await expect(page.getByText('No saved buildings yet')).toBeVisible();

    await getButton(page, 'Open the map').click();
    await clickBuildingLabel({ app, page }, 'Main Library');
    await getButton(page, 'Save').click();
    await getButton(page, 'Close').click();
    await page.getByRole('tab', { name: 'Favourites' }).click();
    await expect(page.getByRole('button', { name: /^Main Library/ })).toBeVisible();

    await getButton(page, 'Remove Main Library').click();
    await expect(page.getByText('No saved buildings yet')).toBeVisible();
});

test('acceptance 3: "Walk here" shows a route, which is recalculated 50 m off it', async ({
    app,
    page,
}) => {
    await app.launch({ path: '/map', configureServices: allowLocation });
    await searchBuildings(page, 'lib');
    await page.getByRole('button', { name: /^Main Library/ }).click();
    await getButton(page, 'Walk here').click();

    const preview = page.getByRole('group', { name: 'Route' });
    await expect(preview.getByText(/^\d+ min$/)).toBeVisible();
    await expect(preview.getByText(/(ft|mi) · arrive/)).toBeVisible();
    await expect(preview.getByRole('listitem').last()).toContainText('Main Library');

    await getButton(page, 'Start').click();
    // The route leads north, so 50 m south of its start is 50 m from all of it.
    const [lng, lat] = await app.evaluateServices(({ location }) => location.getCoordinates());
    const offRouteCoordinates = [lng, lat - 50 / 111_195];
    const pendingRoute = waitForWalkingRoute(page, { timeout: 15_000 });
    await moveUser(app, offRouteCoordinates);

    const newRoute = await pendingRoute;
    expect(newRoute.line[0][1]).toBeCloseTo(offRouteCoordinates[1], 5);
    await expect(page.getByTestId('guidance-banner')).toContainText(newRoute.steps[0].text);
});

test('guidance speaks every step of a real route, then shows "Arrived"', async ({ app, page }) => {
    const pendingRoute = waitForWalkingRoute(page);
    await app.launch({ path: '/directions?buildingId=north-lib' });
    const { line, steps } = await pendingRoute;
    await getButton(page, 'Start').click();

    await app.evaluateServices(
        ({ location }, coordinates) => location.walkAlong(coordinates, 12),
        line,
    );
    await expect(page.getByTestId('guidance-banner')).toContainText('Arrived', { timeout: 60_000 });

    const spokenTexts = await app.evaluateServices(({ speech }) => speech.spokenTexts);
    const stepTexts = steps.slice(0, -1).map(step => step.text);
    expect(spokenTexts.filter(text => stepTexts.includes(text))).toEqual(stepTexts);
});

test('Parking opens a lot on the map, and Back returns to the list', async ({ app, page }) => {
    await app.launch({ path: '/parking' });
    await getButton(page, 'Map: East Garage').click();
    await expect(getButton(page, 'Walk here: East Garage')).toBeVisible();

    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Map: Elm Street Lot')).toBeVisible();
});

test('map labels neither overlap nor clip their text', async ({ app, page }) => {
    await app.launch({ path: '/map' });
    await waitForMap({ app, page });
    await expect(page.getByTestId('map-label').nth(10)).toBeAttached();

    const labels = await page.getByTestId('map-label').evaluateAll(elements =>
        elements.map(({ firstChild: box }) => ({
            ...box.getBoundingClientRect().toJSON(),
            text: box.textContent,
            isClipped: box.firstChild.scrollHeight > box.firstChild.clientHeight + 2,
        })),
    );
    const hasOverlap = (a, b) =>
        a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    expect(labels.filter(a => a.isClipped || labels.some(b => hasOverlap(a, b)))).toEqual([]);
});

test('the map requests nothing beyond the preview and the API', async ({ app, page, baseURL }) => {
    const hostnames = new Set();
    page.on('request', request => hostnames.add(new URL(request.url()).hostname));
    await app.launch({ path: '/map' });
    await waitForMap({ app, page });

    // A blob: address, such as the map's worker, has no host name.
    const expectedHostnames = ['', new URL(baseURL).hostname, new URL(app.apiUrl).hostname];
    expect([...hostnames].filter(hostname => !expectedHostnames.includes(hostname))).toEqual([]);
});
