import { buildQueryStateScenarios } from '../support/scenarios';

async function prepareAlbum({ app }) {
    const [album] = await app.requestApi('GET /albums');
    return { path: `/photos/${album.id}` };
}

async function prepareViewer({ app }) {
    const [album] = await app.requestApi('GET /albums');
    return { path: `/photos/${album.id}/${album.photos[1].id}` };
}

export const scenarios = [
    { name: 'albums', path: '/photos' },
    { name: 'empty', path: '/photos', api: { '/albums': [] }, expectedText: 'No photos yet' },
    ...buildQueryStateScenarios({ name: 'albums', path: '/photos', apiPaths: ['/albums'] }),
    { name: 'album', prepare: prepareAlbum },
    { name: 'album-removed', path: '/photos/removed', expectedText: 'Album unavailable' },
    { name: 'viewer', prepare: prepareViewer, expectedText: '2 of' },
    {
        name: 'viewer-offline',
        prepare: prepareViewer,
        interact: ({ app }) => app.setOnline(false),
        expectedText: 'sharing is off',
    },
];
