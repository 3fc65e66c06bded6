import { waitForMap } from '../support/map';
import { buildQueryStateScenarios } from '../support/scenarios';

export const scenarios = [
    { name: 'content', path: '/parking', expectedText: 'Elm Street Lot' },
    { name: 'empty', path: '/parking', api: { '/parking-lots': [] } },
    { name: 'lot', path: '/parking/north-visitor-lot', interact: waitForMap },
    ...buildQueryStateScenarios({ name: 'parking', path: '/parking', apiPaths: ['/parking-lots'] }),
];
