import { screen } from '@testing-library/react-native';

import { stubApi } from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import { buildBuilding, buildWalkingRoute } from '../../../../../dev/testing/mapBuilders';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { MONDAY_MORNING, stubSchedule } from '../../../../../dev/testing/scheduleBuilders';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { NextClassCard } from '../NextClassCard';
import { pressControl } from './renderSchedule';

async function renderCard({ currentTime = MONDAY_MORNING, isLocationPermitted = false } = {}) {
    jest.useFakeTimers({ now: currentTime, advanceTimers: true });
    stubSchedule();
    stubApi('GET /buildings', [buildBuilding({ id: 'north-sci' })]);
    stubApi('GET /route', buildWalkingRoute({ durationS: 7 * 60 }));
    const services = createFakeServices();
    if (isLocationPermitted) {
        services.location.setPermissionStatus('granted');
    }
    const result = await renderScreen(NextClassCard, { services, authSession: buildAuthSession() });
    await screen.findByText('Organic Chemistry');
    return result;
}

test('shows the next class with its time and room', async () => {
    await renderCard();

    expect(screen.getByText('Next class · in 34 min')).toBeOnTheScreen();
    expect(screen.getByText('10:15 – 11:30 AM · CHEM 231')).toBeOnTheScreen();
    expect(screen.getByText('Science Hall 204')).toBeOnTheScreen();
});

test('shows the walking time and "Leave by" when location is permitted', async () => {
    await renderCard({ isLocationPermitted: true });

    expect(await screen.findByText('Leave by 10:06 AM')).toBeOnTheScreen();
    expect(screen.getByText('Science Hall 204 · 7 min walk')).toBeOnTheScreen();
});

test('says "Leave now" once the time to leave has passed', async () => {
    const currentTime = Date.parse('2027-01-11T10:07:00-06:00');
    await renderCard({ currentTime, isLocationPermitted: true });

    expect(await screen.findByText('Leave now')).toBeOnTheScreen();
});

test('neither asks for location nor shows "Leave by" without the permission', async () => {
    const { services } = await renderCard();

    expect(screen.queryByText(/Leave/)).toBeNull();
    expect(services.location.promptCount).toBe(0);
});

test('Directions opens the route to the building', async () => {
    const { getCurrentRoute } = await renderCard();

    pressControl('Directions to Organic Chemistry');

    expect(getCurrentRoute()).toEqual({ name: 'Directions', params: { buildingId: 'north-sci' } });
});

test('the title opens the class sheet', async () => {
    await renderCard();

    pressControl(/Next class/);

    expect(screen.getByText('Elena Strauß')).toBeOnTheScreen();
});

test.each([
    ['a visitor', undefined],
    ['a professor', buildAuthSession({ role: 'faculty' })],
])('requests no schedule for %s', async (_, authSession) => {
    const requests = stubSchedule();

    await renderScreen(NextClassCard, { authSession });

    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(requests).toEqual([]);
});
