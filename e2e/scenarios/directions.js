import { moveUser, waitForMap } from '../support/map';

const LIBRARY_PATH = '/directions?buildingId=north-lib';
const stepFreeStores = { mapPreferences: { isStepFree: true } };

/** Starts guidance to the library, then moves the user to `selectCoordinates(walkingRoute)`. */
function buildGuidanceScenario(name, selectCoordinates, expectedText) {
    let walkingRoute;
    return {
        name,
        path: LIBRARY_PATH,
        expectedText,
        api: { '/route': response => (walkingRoute = response) },
        async interact({ app, page }) {
            await page.getByRole('button', { name: 'Start', exact: true }).click();
            await moveUser(app, selectCoordinates(walkingRoute));
            // A second fix confirms the move.
            await moveUser(app, selectCoordinates(walkingRoute));
            await waitForMap({ app, page });
        },
    };
}

async function chooseStart({ app, page }, name) {
    await page.getByRole('button', { name }).click();
    await waitForMap({ app, page });
}

const denyLocation = services => services.location.setPromptStatus('denied');

export const scenarios = [
    { name: 'preview', path: LIBRARY_PATH, interact: waitForMap, expectedText: 'arrive' },
    {
        name: 'step-free-unknown-entrance',
        path: '/directions?buildingId=north-boa',
        stores: stepFreeStores,
        interact: waitForMap,
    },
    {
        name: 'no-step-free-route',
        path: '/directions?buildingId=harbor-lgt',
        stores: stepFreeStores,
        configureServices: denyLocation,
        interact: fixtures => chooseStart(fixtures, 'Harbor Commons'),
        expectedText: 'No step-free route',
    },
    {
        name: 'no-route',
        path: '/directions?buildingId=harbor-aqm',
        expectedText: 'No walking route',
    },
    { name: 'loading', path: LIBRARY_PATH, api: { '/route': 'loading' } },
    { name: 'error', path: LIBRARY_PATH, api: { '/route': 'error' } },
    { name: 'offline', path: LIBRARY_PATH, api: { '/route': 'offline' } },
    {
        name: 'locating',
        path: LIBRARY_PATH,
        configureServices: services => services.location.setHasSignal(false),
    },
    { name: 'location-denied', path: LIBRARY_PATH, configureServices: denyLocation },
    {
        name: 'chosen-start',
        path: LIBRARY_PATH,
        configureServices: denyLocation,
        interact: fixtures => chooseStart(fixtures, 'Art Building'),
    },
    buildGuidanceScenario('guidance', ({ line }) => line[Math.floor(line.length / 2)], 'Then'),
    buildGuidanceScenario(
        'off-route',
        ({ line: [[lng, lat]] }) => [lng, lat - 0.0005],
        'Off route',
    ),
    buildGuidanceScenario('arrived', ({ line }) => line.at(-1), 'Arrived'),
];
