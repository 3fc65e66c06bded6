import { buildQueryStateScenarios } from '../support/scenarios';

export const scenarios = [
    { name: 'content', path: '/parking', expectedText: 'Elm Street Lot' },
    { name: 'empty', path: '/parking', api: { '/parking-lots': [] } },
    ...buildQueryStateScenarios({ name: 'parking', path: '/parking', apiPaths: ['/parking-lots'] }),
];
