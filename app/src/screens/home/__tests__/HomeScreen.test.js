import { act, fireEvent, screen } from '@testing-library/react-native';

import { stubApi, stubApiError, stubApiPending } from '../../../../../dev/testing/api';
import {
    buildArticle,
    buildEvent,
    buildPage,
    buildWeather,
    setUpContent,
} from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { HomeScreen } from '../HomeScreen';

async function renderHome(options) {
    const rendered = await renderScreen(HomeScreen, options);
    await screen.findByText('68°');
    await screen.findByText('Clock tower reopens');
    await screen.findByText('Spring club fair');
    return rendered;
}

beforeEach(setUpContent);

test('HomeScreen shows only the first three news items and events', async () => {
    const ids = ['1', '2', '3', '4'];
    stubApi('GET /news', buildPage(ids.map(id => buildArticle({ id, title: `Story ${id}` }))));
    stubApi('GET /events', buildPage(ids.map(id => buildEvent({ id, title: `Concert ${id}` }))));
    await renderScreen(HomeScreen);

    expect(await screen.findAllByText(/^Story/)).toHaveLength(3);
    expect(await screen.findAllByText(/^Concert/)).toHaveLength(3);
});

test('HomeScreen keeps the other sections when one fails', async () => {
    stubApiError('GET /news');
    await renderScreen(HomeScreen);

    expect(await screen.findByText("We couldn't load the news.")).toBeOnTheScreen();
    expect(await screen.findByText('68°')).toBeOnTheScreen();
    expect(await screen.findByText('Spring club fair')).toBeOnTheScreen();
});

test('HomeScreen shows one offline bar for all cached sections', async () => {
    const { services } = await renderHome();
    act(() => services.network.setOnline(false));

    expect(await screen.findAllByText(/Showing saved information/)).toHaveLength(1);
});

test('HomeScreen draws from the cache after a restart without waiting for a request', async () => {
    const { services, unmount } = await renderHome();
    unmount();
    jest.setSystemTime(Date.now() + 40 * 60_000);
    ['GET /campuses', 'GET /weather', 'GET /news', 'GET /events'].forEach(stubApiPending);
    await renderScreen(HomeScreen, { services });

    expect(screen.getByText('68°')).toBeOnTheScreen();
    expect(screen.getByText('Clock tower reopens')).toBeOnTheScreen();
});

test('the campus switcher changes the weather, news and events', async () => {
    stubApi('GET /weather', [buildWeather(), buildWeather({ campusId: 'harbor', tempC: 10 })]);
    await renderHome();
    const newsRequests = stubApi('GET /news', buildPage([]));
    const eventRequests = stubApi('GET /events', buildPage([]));

    fireEvent.press(await screen.findByRole('button', { name: 'North Campus, change campus' }));
    fireEvent.press(await screen.findByRole('radio', { name: '50° · Cloudy' }));

    await screen.findByText('No news yet');
    await screen.findByText('No upcoming events');
    expect(screen.getByText('50°')).toBeOnTheScreen();
    expect([...newsRequests, ...eventRequests].map(request => request.searchParams)).toEqual([
        { campusId: 'harbor' },
        { campusId: 'harbor' },
    ]);
});

test('HomeScreen selects the first campus when the selected one was removed', async () => {
    await renderScreen(HomeScreen, {
        settings: { campusId: 'closed', hasCompletedOnboarding: true },
    });

    expect(
        await screen.findByRole('button', { name: 'North Campus, change campus' }),
    ).toBeOnTheScreen();
});

test.each(['Schedule', 'Parking', 'Directory', 'News', 'Events', 'Photos', 'Weather', 'Emergency'])(
    'the %s tile opens its screen',
    async name => {
        const { getCurrentRoute } = await renderHome();
        fireEvent.press(screen.getByText(name));

        expect(getCurrentRoute().name).toBe(name);
    },
);

test('the header opens Emergency at 200% text size', async () => {
    setFontScale(2);
    const { getCurrentRoute } = await renderHome();
    fireEvent.press(screen.getByRole('button', { name: 'Emergency help' }));

    expect(getCurrentRoute().name).toBe('Emergency');
});

test('the tiles use three columns at 200% text size', async () => {
    setFontScale(2);
    await renderHome();

    expect(screen.getByRole('button', { name: 'Directory' })).toHaveStyle({ width: '33%' });
});
