import { buildQueryStateScenarios } from '../support/scenarios';

export const scenarios = [
    { name: 'list', path: '/news' },
    {
        name: 'empty',
        path: '/news',
        api: { '/news': { items: [], nextCursor: null } },
        expectedText: 'No news yet',
    },
    {
        name: 'broken-images',
        path: '/news',
        api: {
            '/news': page => ({
                ...page,
                items: page.items.map(item => ({ ...item, imageUrl: null })),
            }),
        },
    },
    ...buildQueryStateScenarios({ name: 'list', path: '/news', apiPaths: ['/news'] }),
    {
        name: 'article',
        async prepare({ app }) {
            const { items } = await app.requestApi('GET /news');
            return { path: `/news/${items[0].id}` };
        },
    },
    { name: 'article-loading', path: '/news/any', api: { '/news/*': 'loading' } },
    { name: 'article-removed', path: '/news/removed', expectedText: 'Story unavailable' },
];
