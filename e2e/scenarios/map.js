import { allowLocation, searchBuildings, waitForMap } from '../support/map';
import { buildQueryStateScenarios } from '../support/scenarios';

const favoriteBuildings = [
    { buildingId: 'north-lib', name: 'Main Library', addedAt: '2027-01-03T09:00:00Z' },
    { buildingId: 'harbor-aqm', name: 'Teaching Aquarium', addedAt: '2027-01-02T09:00:00Z' },
    { buildingId: 'north-old', name: 'Old Armory', addedAt: '2027-01-01T09:00:00Z' },
];

const mapScenario = { path: '/map', configureServices: allowLocation, interact: waitForMap };

export const scenarios = [
    { ...mapScenario, name: 'content' },
    {
        ...mapScenario,
        name: 'layers',
        stores: { mapPreferences: { areBusesVisible: true } },
        interact: ({ page }) => page.getByRole('checkbox', { name: 'Parking' }).click(),
        expectedText: 'Stadium Lot',
    },
    {
        ...mapScenario,
        name: 'building',
        path: '/map?buildingId=north-lib',
        expectedText: 'min walk',
    },
    { ...mapScenario, name: 'parking-lot', path: '/map?parkingLotId=north-visitor-lot' },
    { name: 'building-screen', path: '/buildings/harbor-aqm', interact: waitForMap },
    { name: 'building-removed', path: '/buildings/north-old', expectedText: 'no longer listed' },
    {
        name: 'search-recent',
        path: '/map',
        stores: { mapPreferences: { recentBuildingIds: ['north-sci', 'north-gym'] } },
        interact: ({ page }) => searchBuildings(page, ''),
    },
    { name: 'search-results', path: '/map', interact: ({ page }) => searchBuildings(page, 'lib') },
    { name: 'search-empty', path: '/map', interact: ({ page }) => searchBuildings(page, 'zzz') },
    {
        name: 'location-denied',
        path: '/map',
        configureServices: services => services.location.setPromptStatus('denied'),
        interact: ({ page }) => page.getByRole('button', { name: 'Show my location' }).click(),
        expectedText: 'Location is off',
    },
    ...buildQueryStateScenarios({
        name: 'map',
        path: '/map',
        apiPaths: ['/buildings', '/campuses/*/map'],
    }),
    { name: 'favorites', path: '/favorites', stores: { favoriteBuildings: { favoriteBuildings } } },
];
