import { fireEvent, screen } from '@testing-library/react-native';

import { buildAuthSession } from '../../../../../dev/testing/authSession';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { MONDAY_MORNING, stubSchedule } from '../../../../../dev/testing/scheduleBuilders';
import { ScheduleScreen } from '../ScheduleScreen';

/** Renders a signed-in student's loaded schedule at currentTime. */
export async function renderSchedule({ currentTime = MONDAY_MORNING, ...schedule } = {}) {
    jest.useFakeTimers({ now: currentTime, advanceTimers: true });
    stubSchedule(schedule);
    const result = await renderScreen(ScheduleScreen, { authSession: buildAuthSession() });
    await screen.findByText(/Last updated/);
    return result;
}

export function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
}
