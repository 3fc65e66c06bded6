import { screen, waitFor } from '@testing-library/react-native';

import { stubApiError, stubApiOffline, stubApiPending } from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { buildClassSession, stubSchedule } from '../../../../../dev/testing/scheduleBuilders';
import { ScheduleScreen } from '../ScheduleScreen';
import { pressControl, renderSchedule } from './renderSchedule';

const SESSIONS_ENDPOINT = 'GET /me/class-sessions';
const EXPIRED_AUTH_SESSION = buildAuthSession({ expiresAt: '2020-01-01T00:00:00Z' });

/** Loads the schedule, closes the app and returns the services whose storage holds the cache. */
async function cacheSchedule() {
    const { services, unmount } = await renderSchedule();
    unmount();
    return services;
}

describe('without a cached schedule', () => {
    beforeEach(() => {
        stubSchedule();
    });

    test('offers sign-in and requests nothing when signed out', async () => {
        const requests = stubSchedule();
        const { getCurrentRoute } = await renderScreen(ScheduleScreen);

        pressControl('Sign in');

        expect(getCurrentRoute().name).toBe('SignIn');
        expect(requests).toEqual([]);
    });

    test.each(['faculty', 'staff'])(
        'explains to %s that schedules are for students',
        async role => {
            await renderScreen(ScheduleScreen, { authSession: buildAuthSession({ role }) });

            expect(screen.getByText('Schedules are for students')).toBeOnTheScreen();
        },
    );

    test('shows a skeleton while loading', async () => {
        stubApiPending(SESSIONS_ENDPOINT);
        await renderScreen(ScheduleScreen, { authSession: buildAuthSession() });

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    test('loads on Retry after a server error', async () => {
        stubApiError(SESSIONS_ENDPOINT);
        await renderScreen(ScheduleScreen, { authSession: buildAuthSession() });
        await screen.findByText('Something went wrong');
        stubSchedule();

        pressControl('Retry');

        expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
    });

    test('says "You\'re offline" when the request cannot be sent', async () => {
        stubApiOffline(SESSIONS_ENDPOINT);
        await renderScreen(ScheduleScreen, { authSession: buildAuthSession() });

        expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    });

    test('says so when the university has no terms', async () => {
        stubSchedule({ terms: [], classSessions: [] });
        await renderScreen(ScheduleScreen, { authSession: buildAuthSession() });

        expect(await screen.findByText('No schedule yet')).toBeOnTheScreen();
    });

    test('says "You\'re offline" when the sign-in has expired and there is no network', async () => {
        const { services, unmount } = await renderScreen(ScheduleScreen);
        unmount();
        services.network.setOnline(false);

        await renderScreen(ScheduleScreen, { services, authSession: EXPIRED_AUTH_SESSION });

        expect(screen.getByText("You're offline")).toBeOnTheScreen();
    });
});

describe('with a cached schedule', () => {
    test('refreshes on open although the cache is recent', async () => {
        const services = await cacheSchedule();
        stubSchedule({ classSessions: [buildClassSession({ title: 'Renamed Class' })] });

        await renderScreen(ScheduleScreen, { services });

        expect(await screen.findAllByText('Renamed Class')).not.toHaveLength(0);
    });

    test('keeps the classes when the refresh fails', async () => {
        const services = await cacheSchedule();
        stubApiError(SESSIONS_ENDPOINT);

        await renderScreen(ScheduleScreen, { services });

        await screen.findByText(/Couldn't refresh/);
        expect(screen.getAllByText('Organic Chemistry')).not.toHaveLength(0);
    });

    test('keeps the classes and offers sign-in after a 401', async () => {
        const services = await cacheSchedule();
        stubApiError(SESSIONS_ENDPOINT, 401, 'unauthorized');

        await renderScreen(ScheduleScreen, { services });

        await screen.findByText(/Your sign-in has expired/);
        expect(screen.getAllByText('Organic Chemistry')).not.toHaveLength(0);
    });

    test('opens SignIn when the sign-in has expired', async () => {
        const services = await cacheSchedule();

        const { getCurrentRoute } = await renderScreen(ScheduleScreen, {
            services,
            authSession: EXPIRED_AUTH_SESSION,
        });

        await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
    });

    test('stays readable offline after the sign-in has expired', async () => {
        const services = await cacheSchedule();
        services.network.setOnline(false);

        await renderScreen(ScheduleScreen, { services, authSession: EXPIRED_AUTH_SESSION });

        expect(screen.getAllByText('Organic Chemistry')).not.toHaveLength(0);
    });

    test('shows none of it to another student', async () => {
        const services = await cacheSchedule();
        services.network.setOnline(false);

        const authSession = buildAuthSession({ userId: 'student-2' });
        await renderScreen(ScheduleScreen, { services, authSession });

        expect(screen.getByText("You're offline")).toBeOnTheScreen();
    });
});
