import { allowLocation, waitForMap } from '../support/map';
import { buildQueryStateScenarios } from '../support/scenarios';

const ROUTE_PATH = '/bus-routes/north:blue';
const ROUTE_STOP_PATH = `${ROUTE_PATH}?stopId=north:library`;
const STALE_AGE_MS = 3 * 60_000;
const addedAt = '2027-01-01T00:00:00Z';

const stores = {
    starredStops: {
        starredStops: [
            { stopId: 'north:library', name: 'Library East', addedAt },
            { stopId: 'north:observatory', name: 'Observatory Hill', addedAt },
            { stopId: 'north:removed', name: 'Old Depot', addedAt },
        ],
    },
};

const ageItems = fieldName => items =>
    items.map(item => ({ ...item, [fieldName]: new Date(Date.now() - STALE_AGE_MS) }));

function keepLayoverArrival([arrival]) {
    const departsAt = new Date(Date.now() + 5 * 60_000);
    return [{ ...arrival, arrivesAt: new Date(), departsAt }];
}

const onMap = scenario => ({ interact: waitForMap, ...scenario });

export const scenarios = [
    { name: 'content', path: '/buses', expectedText: 'Blue Loop' },
    { name: 'starred-and-nearby', path: '/buses', stores, configureServices: allowLocation },
    {
        name: 'feed-unavailable',
        path: '/buses',
        stores,
        api: { '/vehicles': 503, '/stops/*/arrivals': 503 },
    },
    { name: 'no-routes', path: '/buses', api: { '/routes': [], '/stops': [] } },
    ...buildQueryStateScenarios({ name: 'routes', path: '/buses', stores, apiPaths: ['/routes'] }),
    onMap({ name: 'route', path: ROUTE_PATH }),
    onMap({ name: 'route-stop', path: ROUTE_STOP_PATH, stores }),
    onMap({
        name: 'route-stop-layover',
        path: ROUTE_STOP_PATH,
        api: { '/stops/*/arrivals': keepLayoverArrival },
    }),
    onMap({
        name: 'route-stop-delayed',
        path: ROUTE_STOP_PATH,
        api: {
            '/routes/*/vehicles': ageItems('updatedAt'),
            '/routes/*/arrivals': ageItems('predictedAt'),
            '/stops/*/arrivals': ageItems('predictedAt'),
        },
    }),
    onMap({
        name: 'route-stop-no-buses',
        path: ROUTE_STOP_PATH,
        api: { '/routes/*/vehicles': [], '/routes/*/arrivals': [], '/stops/*/arrivals': [] },
    }),
    onMap({ name: 'route-removed', path: '/bus-routes/north:removed' }),
    onMap({ name: 'stop', path: '/bus-stops/north:library' }),
    onMap({
        name: 'stop-loading',
        path: '/bus-stops/north:library',
        api: { '/stops/*/arrivals': 'loading' },
    }),
    {
        name: 'map-layer',
        path: '/map',
        async interact(fixtures) {
            await fixtures.page.getByRole('checkbox', { name: 'Live buses' }).click();
            await waitForMap(fixtures);
        },
    },
    {
        name: 'favorites',
        path: '/favorites',
        stores,
        interact: ({ page }) => page.getByRole('radio', { name: 'Stops' }).click(),
        expectedText: 'Unavailable',
    },
];
