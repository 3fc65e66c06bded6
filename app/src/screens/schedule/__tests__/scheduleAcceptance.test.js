import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { stubApi } from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import { setDeviceOnline } from '../../../../../dev/testing/nativeMocks/netInfo';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';
import { MONDAY_MORNING, stubSchedule } from '../../../../../dev/testing/scheduleBuilders';
import { pressControl } from './renderSchedule';

const SCHEDULE_URL = 'campusguide://schedule';
const MONDAY_MEETING_NAME = /^Organic Chemistry,.*Monday/;

beforeEach(() => {
    jest.useFakeTimers({ now: MONDAY_MORNING, advanceTimers: true });
    stubSchedule();
});

test('acceptance 6: signing in lists the sessions, and instructor email opens the composer', async () => {
    stubApi('POST /auth/code', { expiresInS: 600, resendAfterS: 60 });
    stubApi('POST /auth/verify', buildAuthSession());
    await renderDeviceApp({ url: SCHEDULE_URL });
    await screen.findByText('Sign in to see your classes');

    pressControl('Sign in');
    fireEvent.changeText(await screen.findByLabelText('University email'), 'maya@larkspur.example');
    pressControl('Send code');
    fireEvent.changeText(await screen.findByLabelText('8-digit code'), '12345678');
    fireEvent.press(await screen.findByRole('button', { name: MONDAY_MEETING_NAME }));
    pressControl(/^Email/);

    await waitFor(() =>
        expect(Linking.openURL).toHaveBeenCalledWith('mailto:strauss@larkspur.example'),
    );
});

test('acceptance 7: reopening offline shows the cached sessions with "Last updated"', async () => {
    const { unmount } = await renderDeviceApp({
        url: SCHEDULE_URL,
        authSession: buildAuthSession(),
    });
    await screen.findByText(/Last updated/);
    unmount();
    setDeviceOnline(false);
    jest.setSystemTime(Date.parse('2027-01-11T15:00:00-06:00'));

    await renderDeviceApp({ url: SCHEDULE_URL });

    expect(await screen.findByText(/^Last updated 09:4\d AM$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: MONDAY_MEETING_NAME })).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
