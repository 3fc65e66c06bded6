import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import { buildArticle, buildPage, setUpContent } from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { ArticleScreen } from '../ArticleScreen';
import { NewsScreen } from '../NewsScreen';

const params = { articleId: 'clock-tower' };
const secondArticle = buildArticle({ id: 'library', title: 'Library opens all night' });

beforeEach(setUpContent);

test.each([1, 2])('NewsScreen opens the pressed article at font scale %d', async fontScale => {
    setFontScale(fontScale);
    stubApi('GET /news', buildPage([buildArticle(), secondArticle]));
    const { getCurrentRoute } = await renderScreen(NewsScreen);

    fireEvent.press(await screen.findByText('Library opens all night'));

    expect(getCurrentRoute()).toEqual({ name: 'Article', params: { articleId: 'library' } });
});

test('NewsScreen loads the next page at the end of the list', async () => {
    stubApi('GET /news', ({ request }) =>
        new URL(request.url).searchParams.get('cursor') === 'second'
            ? buildPage([secondArticle])
            : buildPage([buildArticle()], 'second'),
    );
    await renderScreen(NewsScreen);

    expect(await screen.findByText('Library opens all night')).toBeOnTheScreen();
});

test('NewsScreen requests a failed next page again when Retry is pressed', async () => {
    stubApi('GET /news', ({ request }) =>
        request.url.includes('cursor')
            ? new Response('', { status: 500 })
            : buildPage([buildArticle()], 'second'),
    );
    await renderScreen(NewsScreen);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    const requests = stubApi('GET /news', buildPage([secondArticle]));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Library opens all night')).toBeOnTheScreen();
    expect(requests.map(request => request.searchParams.cursor)).toEqual(['second']);
});

test('NewsScreen shows a newly published article after pull to refresh', async () => {
    await renderScreen(NewsScreen);
    await screen.findByText('Clock tower reopens');
    stubApi('GET /news', buildPage([secondArticle, buildArticle()]));

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Library opens all night')).toBeOnTheScreen();
});

test('NewsScreen mounts only the visible rows of a long list', async () => {
    const articles = Array.from({ length: 1000 }, (_, index) =>
        buildArticle({ id: `story-${index}`, title: `Story ${index}` }),
    );
    stubApi('GET /news', buildPage(articles));
    await renderScreen(NewsScreen);

    // The mocked viewport is 100 rows tall.
    expect((await screen.findAllByText(/^Story/)).length).toBeLessThan(120);
});

test('NewsScreen shows an empty state when there is no news', async () => {
    stubApi('GET /news', buildPage([]));
    await renderScreen(NewsScreen);

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('ArticleScreen shows a listed article after an offline restart', async () => {
    const { services, unmount } = await renderScreen(NewsScreen);
    await screen.findByText('Clock tower reopens');
    act(() => services.network.setOnline(false));
    unmount();

    await renderScreen(ArticleScreen, { services, params });

    expect(screen.getByText('Tours start on Monday.')).toBeOnTheScreen();
});

test('ArticleScreen shows markup as text', async () => {
    stubApi(
        'GET /news/clock-tower',
        buildArticle({ title: '<b>Bold</b>', body: '<p>Tom &amp; Ann</p>' }),
    );
    await renderScreen(ArticleScreen, { params });

    expect(await screen.findByText('<b>Bold</b>')).toBeOnTheScreen();
    expect(screen.getByText('<p>Tom &amp; Ann</p>')).toBeOnTheScreen();
});

test.each([1, 2])(
    "ArticleScreen shares the article's address at font scale %d",
    async fontScale => {
        setFontScale(fontScale);
        const { services } = await renderScreen(ArticleScreen, { params });

        await fireEventAsync.press(await screen.findByRole('button', { name: 'Share article' }));

        expect(services.sharing.sharedLinks).toEqual([
            { title: 'Clock tower reopens', url: 'https://news.example/clock-tower' },
        ]);
    },
);

test('ArticleScreen says when the article was removed', async () => {
    stubApiError('GET /news/clock-tower', 404, 'news_item_not_found');
    await renderScreen(ArticleScreen, { params });

    expect(await screen.findByText('Story unavailable')).toBeOnTheScreen();
});
