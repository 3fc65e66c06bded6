import { act, fireEvent, screen } from '@testing-library/react-native';

import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import {
    buildContentTimestamp,
    buildEvent,
    buildPage,
    setUpContent,
} from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { advanceTime } from '../../../../../dev/testing/interactions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { EventScreen } from '../EventScreen';
import { EventsScreen } from '../EventsScreen';

const params = { eventId: 'club-fair' };

beforeEach(setUpContent);

test.each([1, 2])(
    'EventsScreen lists events under their date at font scale %d',
    async fontScale => {
        setFontScale(fontScale);
        await renderScreen(EventsScreen);

        expect(
            await screen.findByRole('button', {
                name: 'Spring club fair, 12:00 PM, Student Union',
            }),
        ).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: 'Today · Mon, Jan 11' })).toBeOnTheScreen();
    },
);

test('EventsScreen requests the selected campus, then all campuses when All is pressed', async () => {
    const requests = stubApi('GET /events', buildPage([buildEvent()]));
    await renderScreen(EventsScreen);
    await screen.findByText('Spring club fair');

    fireEvent.press(screen.getByRole('radio', { name: 'All' }));

    expect(await screen.findByText('North Campus Student Union')).toBeOnTheScreen();
    expect(requests.map(request => request.searchParams)).toEqual([{ campusId: 'north' }, {}]);
});

test('EventsScreen drops an event when it ends, without a refetch', async () => {
    stubApi(
        'GET /events',
        buildPage([
            buildEvent({ start: buildContentTimestamp(-60), end: buildContentTimestamp(2) }),
        ]),
    );
    await renderScreen(EventsScreen);
    await screen.findByText('Spring club fair');

    await advanceTime(3 * 60_000);

    expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

test.each([1, 2])(
    'EventScreen shows the time, place and description at font scale %d',
    async fontScale => {
        setFontScale(fontScale);
        await renderScreen(EventScreen, { params });

        expect(await screen.findByText('12:00 – 2:00 PM')).toBeOnTheScreen();
        expect(screen.getByText('Student Union')).toBeOnTheScreen();
        expect(screen.getByText('Meet 120 clubs.')).toBeOnTheScreen();
    },
);

test("EventScreen opens directions to the event's building", async () => {
    const { getCurrentRoute } = await renderScreen(EventScreen, { params });

    fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

    expect(getCurrentRoute()).toEqual({ name: 'Directions', params: { buildingId: 'north-uni' } });
});

test('EventScreen disables Directions offline', async () => {
    const { services } = await renderScreen(EventScreen, { params });
    await screen.findByText('Spring club fair');

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Directions' })).toBeDisabled();
});

test('EventScreen offers no directions without a building', async () => {
    stubApi('GET /events/club-fair', buildEvent({ buildingId: null, location: '' }));
    await renderScreen(EventScreen, { params });
    await screen.findByText('Spring club fair');

    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
});

test('EventScreen shows a listed event after an offline restart', async () => {
    const { services, unmount } = await renderScreen(EventsScreen);
    await screen.findByText('Spring club fair');
    act(() => services.network.setOnline(false));
    unmount();

    await renderScreen(EventScreen, { services, params });

    expect(screen.getByText('Meet 120 clubs.')).toBeOnTheScreen();
});

test('EventScreen says when the event was removed', async () => {
    stubApiError('GET /events/club-fair', 404, 'event_not_found');
    await renderScreen(EventScreen, { params });

    expect(await screen.findByText('Event unavailable')).toBeOnTheScreen();
});
