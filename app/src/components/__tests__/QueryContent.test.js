import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { stubApi, stubApiError, stubApiOffline, stubApiPending } from '../../../../dev/testing/api';
import { CAMPUSES } from '../../../../dev/testing/campuses';
import { setUpContent } from '../../../../dev/testing/contentBuilders';
import { advanceTime } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { useCampuses } from '../../hooks/useCampuses';
import { QueryContent } from '../QueryContent';

const OFFLINE_BAR = "You're offline. Showing saved information.";
const ERROR_BAR = "Couldn't refresh. Showing saved information.";

function FirstCampusName() {
    return (
        <QueryContent query={useCampuses()} subject="the campuses">
            {campuses => <Text>{campuses[0].name}</Text>}
        </QueryContent>
    );
}

async function renderCachedContent() {
    const rendered = await renderScreen(FirstCampusName);
    await screen.findByText('North Campus');
    return rendered;
}

beforeEach(setUpContent);

describe('QueryContent without cached data', () => {
    test('shows a skeleton while loading', async () => {
        stubApiPending('GET /campuses');
        await renderScreen(FirstCampusName);

        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    test('shows "You\'re offline" when the request cannot connect', async () => {
        stubApiOffline('GET /campuses');
        await renderScreen(FirstCampusName);

        expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    });

    test('shows "You\'re offline" after the 15 s timeout', async () => {
        stubApiPending('GET /campuses');
        await renderScreen(FirstCampusName);
        await advanceTime(15_100);

        expect(screen.getByText("You're offline")).toBeOnTheScreen();
    });

    test('shows an error for an invalid response', async () => {
        stubApi('GET /campuses', [{ id: 1 }]);
        await renderScreen(FirstCampusName);

        expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    });

    test('loads the data when Retry is pressed after a server error', async () => {
        stubApiError('GET /campuses');
        await renderScreen(FirstCampusName);
        const retryButton = await screen.findByRole('button', { name: 'Retry' });
        stubApi('GET /campuses', CAMPUSES);
        fireEvent.press(retryButton);

        expect(await screen.findByText('North Campus')).toBeOnTheScreen();
    });
});

describe('QueryContent with cached data', () => {
    test('shows the data and the offline bar when the network drops', async () => {
        const { services } = await renderCachedContent();
        act(() => services.network.setOnline(false));

        expect(await screen.findByText(OFFLINE_BAR)).toBeOnTheScreen();
        expect(screen.getByText('North Campus')).toBeOnTheScreen();
    });

    test('shows the data and a bar with Retry after a server error', async () => {
        const { queryClient } = await renderCachedContent();
        stubApiError('GET /campuses');
        await act(() => queryClient.refetchQueries());

        expect(await screen.findByText(ERROR_BAR)).toBeOnTheScreen();
        expect(screen.getByText('North Campus')).toBeOnTheScreen();
    });

    test("replaces the data when the bar's Retry succeeds", async () => {
        const { queryClient } = await renderCachedContent();
        stubApiError('GET /campuses');
        await act(() => queryClient.refetchQueries());
        stubApi('GET /campuses', [CAMPUSES[1]]);
        fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

        expect(await screen.findByText('Harbor Campus')).toBeOnTheScreen();
        expect(screen.queryByText(ERROR_BAR)).toBeNull();
    });
});
