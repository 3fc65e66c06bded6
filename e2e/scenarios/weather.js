import { buildQueryStateScenarios } from '../support/scenarios';

const STALE_AGE_MS = 52 * 60_000;

export const scenarios = [
    { name: 'content', path: '/weather', expectedText: '68°' },
    {
        name: 'stale-and-missing',
        path: '/weather',
        api: {
            '/weather': ([first, second]) => [
                first,
                { ...second, fetchedAt: new Date(Date.now() - STALE_AGE_MS).toISOString() },
            ],
        },
        expectedText: 'Out of date',
    },
    { name: 'empty', path: '/weather', api: { '/weather': [] }, expectedText: 'No weather yet' },
    ...buildQueryStateScenarios({ name: 'weather', path: '/weather', apiPaths: ['/weather'] }),
];
