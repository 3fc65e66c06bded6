import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { z } from 'zod';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { stubApi, stubApiError, stubApiOffline, stubApiPending } from '../../../../dev/testing/api';
import { setAppState } from '../../../../dev/testing/appState';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { REQUEST_TIMEOUT_MS } from '../../api/apiClient';
import { QueryContent } from '../../components/QueryContent';
import { useApiClient } from '../../hooks/useApiClient';
import { useScreenQuery } from '../../hooks/useScreenQuery';

const ENDPOINT = 'GET /headline';
const POLL_INTERVAL_MS = 60_000;
const OFFLINE_BAR_TEXT = /You're offline\. Showing saved/;
const SERVER_FAILURES = [
    ['a server error', () => stubApiError(ENDPOINT, 500)],
    ['a refusal', () => stubApiError(ENDPOINT, 403)],
    ['an invalid response', () => stubApi(ENDPOINT, { text: 7 })],
];

function HeadlineScreen() {
    const apiClient = useApiClient();
    const query = useScreenQuery({
        queryKey: ['headline'],
        queryFn: ({ signal }) =>
            apiClient.get('/headline', { schema: z.object({ text: z.string() }), signal }),
        staleTime: 0,
        refetchInterval: POLL_INTERVAL_MS,
        meta: { persistence: 'storage' },
    });
    return <QueryContent query={query}>{({ text }) => <Text>{text}</Text>}</QueryContent>;
}

let services;

const renderHeadline = () => renderScreen(HeadlineScreen, { services });

function advanceTime(durationMs) {
    return act(async () => {
        jest.advanceTimersByTime(durationMs);
        await jest.advanceTimersByTimeAsync(1);
    });
}

async function renderLoadedHeadline() {
    const requests = stubApi(ENDPOINT, { text: 'Cached headline' });
    const view = await renderHeadline();
    await screen.findByText('Cached headline');
    return { ...view, requests };
}

beforeEach(() => {
    jest.useFakeTimers();
    services = createFakeServices();
});

describe('without cached data', () => {
    test('loading shows the skeleton', async () => {
        stubApiPending(ENDPOINT);

        await renderHeadline();

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    test('no network shows "You\'re offline"', async () => {
        services.network.setOnline(false);

        await renderHeadline();

        expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    });

    test('a timeout shows "You\'re offline" after 15 s and one request', async () => {
        const requests = stubApiPending(ENDPOINT);
        await renderHeadline();

        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByText("You're offline")).toBeOnTheScreen();
        expect(requests).toHaveLength(1);
    });

    test.each(SERVER_FAILURES)(
        '%s shows Retry, which loads the data',
        async (name, stubFailure) => {
            stubFailure();
            await renderHeadline();
            await screen.findByText('Something went wrong');
            stubApi(ENDPOINT, { text: 'New headline' });

            fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

            expect(await screen.findByText('New headline')).toBeOnTheScreen();
        },
    );
});

describe('with data cached by an earlier launch', () => {
    beforeEach(async () => {
        (await renderLoadedHeadline()).unmount();
    });

    test('loading shows the data at once', async () => {
        stubApiPending(ENDPOINT);

        await renderHeadline();

        expect(screen.getByText('Cached headline')).toBeOnTheScreen();
    });

    test.each([
        ['no network', () => services.network.setOnline(false)],
        ['an unreachable server', () => stubApiOffline(ENDPOINT)],
        ['a timeout', () => stubApiPending(ENDPOINT)],
    ])('%s shows the data and the offline bar', async (name, stubFailure) => {
        stubFailure();

        await renderHeadline();
        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByText(OFFLINE_BAR_TEXT)).toBeOnTheScreen();
        expect(screen.getByText('Cached headline')).toBeOnTheScreen();
    });

    test.each(SERVER_FAILURES)('%s shows the data and Retry', async (name, stubFailure) => {
        stubFailure();

        await renderHeadline();

        expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
        expect(screen.getByText('Cached headline')).toBeOnTheScreen();
    });
});

describe('refetching', () => {
    test('reconnecting refetches', async () => {
        await renderLoadedHeadline();
        stubApi(ENDPOINT, { text: 'New headline' });

        act(() => services.network.setOnline(false));
        act(() => services.network.setOnline(true));

        expect(await screen.findByText('New headline')).toBeOnTheScreen();
    });

    test('returning to the foreground refetches', async () => {
        await renderLoadedHeadline();
        stubApi(ENDPOINT, { text: 'New headline' });

        setAppState('background');
        setAppState('active');

        expect(await screen.findByText('New headline')).toBeOnTheScreen();
    });

    test('a visible screen polls', async () => {
        const { requests } = await renderLoadedHeadline();

        await advanceTime(POLL_INTERVAL_MS);

        await waitFor(() => expect(requests).toHaveLength(2));
    });

    test('polling stops in the background', async () => {
        const { requests } = await renderLoadedHeadline();

        setAppState('background');
        await advanceTime(3 * POLL_INTERVAL_MS);

        expect(requests).toHaveLength(1);
    });

    test('polling stops on a hidden screen and resumes on return', async () => {
        const { requests, navigation } = await renderLoadedHeadline();

        act(() => navigation.navigate('Weather'));
        await advanceTime(3 * POLL_INTERVAL_MS);
        expect(requests).toHaveLength(1);
        act(() => navigation.goBack());

        await waitFor(() => expect(requests).toHaveLength(2));
    });
});
