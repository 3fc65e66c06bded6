import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { pressControl } from '../../../../../dev/testing/interactions';
import {
    buildWalkingRoute,
    offsetCoordinates,
    stubMapApi,
} from '../../../../../dev/testing/mapBuilders';
import {
    advanceSeconds,
    createMapServices,
    getMap,
    moveUser,
} from '../../../../../dev/testing/mapInteractions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { DirectionsScreen } from '../DirectionsScreen';

const OFF_ROUTE_OFFSET_M = [-50, 0];
const NEW_ROUTE = buildWalkingRoute({
    turns: [
        { offsetM: OFF_ROUTE_OFFSET_M, maneuver: 'depart', text: 'Head east on Gym Walk' },
        { offsetM: [100, 100], maneuver: 'arrive', text: 'Arrive at Main Library' },
    ],
});

const getBanner = () => screen.getByTestId('guidance-banner');

/** Starts guidance on the default route. Later route requests get NEW_ROUTE. */
async function startGuidance({ mapPreferences = {}, walkingRoute = buildWalkingRoute() } = {}) {
    stubApi('GET /route', walkingRoute);
    const result = await renderScreen(DirectionsScreen, {
        params: { buildingId: 'north-lib' },
        services: createMapServices(),
        stores: { mapPreferences },
    });
    await pressControl('Start');
    return { ...result, requests: stubApi('GET /route', NEW_ROUTE) };
}

beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: true });
    stubMapApi();
});

describe('turn-by-turn guidance', () => {
    it('counts down to the next turn', async () => {
        const { services } = await startGuidance();
        moveUser(services, [0, 60]);
        expect(getBanner()).toHaveTextContent(/^40 mTurn right onto Library Lane/);
    });

    it('shows only the next turn at 200% text size', async () => {
        setFontScale(2);
        const { services } = await startGuidance();
        moveUser(services, [0, 60]);
        expect(getBanner()).toHaveTextContent('40 mTurn right onto Library Lane');
    });

    it('speaks each cue once along the route', async () => {
        const { services } = await startGuidance();
        [
            [0, 20],
            [0, 30],
            [0, 90],
            [0, 80],
            [0, 90],
            [10, 100],
            [82, 100],
        ].forEach(offsetM => moveUser(services, offsetM));
        expect(services.speech.spokenTexts).toEqual([
            'Head north on Quad Walk',
            'In 80 metres, turn right onto Library Lane',
            'Turn right onto Library Lane',
            'In 90 metres, arrive at Main Library',
            'You have arrived at Main Library',
        ]);
    });

    it('plays a haptic at a turn', async () => {
        const { services } = await startGuidance();
        moveUser(services, [0, 90]);
        expect(services.haptics.events).toEqual(['warning']);
    });

    it('gives cues to the screen reader in place of the voice while muted', async () => {
        const { services } = await startGuidance();
        await pressControl('Mute directions');
        moveUser(services, [0, 90]);
        expect(services.speech.spokenTexts).toEqual(['Head north on Quad Walk']);
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            'Turn right onto Library Lane',
        );
    });

    it('turns the camera along the route', async () => {
        const { services } = await startGuidance();
        moveUser(services, [30, 100]);
        expect(getMap().props.viewport.bearing).toBeCloseTo(90, 0);
    });

    it('stops following after a gesture, until the user asks again', async () => {
        const { services } = await startGuidance();
        const { viewport } = getMap().props;
        fireEvent(getMap(), 'viewportChange', { ...viewport, isGesture: true });
        moveUser(services, [30, 100]);
        expect(getMap().props.viewport).toBe(viewport);
        await pressControl('Follow my location');
        expect(getMap().props.viewport.bearing).toBeCloseTo(90, 0);
    });

    it('shows "Arrived" near the end of the route, 48 m from the building\'s center', async () => {
        const { services } = await startGuidance();
        moveUser(services, [82, 100]);
        expect(getBanner()).toHaveTextContent('ArrivedMain Library');
    });

    it('keeps the screen awake until arrival', async () => {
        const { services } = await startGuidance();
        expect(services.keepAwake.isActive).toBe(true);
        moveUser(services, [82, 100]);
        expect(services.keepAwake.isActive).toBe(false);
    });

    it('leaves the screen on Done', async () => {
        const { services, getCurrentRoute } = await startGuidance();
        moveUser(services, [82, 100]);
        await pressControl('Done');
        expect(getCurrentRoute().name).toBe('Tabs');
    });

    it('releases the screen and the voice on End', async () => {
        const { services } = await startGuidance();
        await pressControl('End');
        expect(services.keepAwake.isActive).toBe(false);
        expect(services.speech.stopCount).toBe(1);
    });

    it('returns to the preview on going back', async () => {
        const { navigation } = await startGuidance();
        act(() => navigation.goBack());
        expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
    });

    it('says when the location signal is lost', async () => {
        const { services } = await startGuidance();
        services.location.setHasSignal(false);
        await advanceSeconds(15);
        expect(screen.getByText("Can't find your location")).toBeOnTheScreen();
    });
});

describe('recalculation', () => {
    it('waits 10 s off the route, then routes from the new position', async () => {
        const { services, requests } = await startGuidance();
        moveUser(services, OFF_ROUTE_OFFSET_M);
        await advanceSeconds(8);
        expect(requests).toHaveLength(0);
        await advanceSeconds(2);
        await screen.findByText('Head east on Gym Walk');
        const [lng, lat] = offsetCoordinates(...OFF_ROUTE_OFFSET_M);
        expect(requests[0].searchParams.from).toBe(`${lat.toFixed(6)},${lng.toFixed(6)}`);
    });

    it('restarts the timer after a return to the route', async () => {
        const { services, requests } = await startGuidance();
        moveUser(services, OFF_ROUTE_OFFSET_M);
        await advanceSeconds(7);
        moveUser(services, [0, 0]);
        moveUser(services, OFF_ROUTE_OFFSET_M);
        await advanceSeconds(7);
        expect(requests).toHaveLength(0);
    });

    it('is not started by inaccurate fixes', async () => {
        const { services, requests } = await startGuidance();
        moveUser(services, OFF_ROUTE_OFFSET_M, 80);
        await advanceSeconds(12);
        expect(requests).toHaveLength(0);
    });

    it('keeps the old route after a failure, and tries again', async () => {
        const { services } = await startGuidance();
        stubApiError('GET /route');
        moveUser(services, OFF_ROUTE_OFFSET_M);
        await advanceSeconds(10);
        await screen.findByText(/Can't update the route/);
        expect(screen.getByText('Turn right onto Library Lane')).toBeOnTheScreen();
        stubApi('GET /route', NEW_ROUTE);
        await advanceSeconds(5);
        expect(await screen.findByText('Head east on Gym Walk')).toBeOnTheScreen();
    });

    it('stays step-free', async () => {
        const { services, requests } = await startGuidance({
            mapPreferences: { isStepFree: true },
        });
        moveUser(services, OFF_ROUTE_OFFSET_M);
        await advanceSeconds(10);
        await screen.findByText('Head east on Gym Walk');
        expect(requests[0].searchParams.isStepFree).toBe('true');
    });

    it('warns of stairs when Step-free is turned on and no such route exists', async () => {
        await startGuidance({ walkingRoute: buildWalkingRoute({ hasStairs: true }) });
        stubApiError('GET /route', 404, 'step_free_route_not_found');
        await pressControl('Step-free', 'checkbox');
        expect(await screen.findByText('There is no step-free route from here')).toBeOnTheScreen();
        expect(screen.getByText('This route has stairs.')).toBeOnTheScreen();
    });
});
