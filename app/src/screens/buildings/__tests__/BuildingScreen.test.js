import { act, screen, waitFor } from '@testing-library/react-native';

import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { pressControl } from '../../../../../dev/testing/interactions';
import {
    buildBuilding,
    buildWalkingRoute,
    stubMapApi,
} from '../../../../../dev/testing/mapBuilders';
import { createMapServices } from '../../../../../dev/testing/mapInteractions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { BuildingScreen } from '../BuildingScreen';

function renderBuilding({ buildingId = 'north-lib', ...options } = {}) {
    return renderScreen(BuildingScreen, { params: { buildingId }, ...options });
}

beforeEach(() => stubMapApi());

describe('BuildingScreen', () => {
    it.each([1, 2])(
        "shows the building's code, hours and departments at font scale %d",
        async fontScale => {
            setFontScale(fontScale);
            await renderBuilding();
            expect(await screen.findByText('LIB')).toBeOnTheScreen();
            expect(screen.getByText('Mon–Fri 7 AM – midnight')).toBeOnTheScreen();
            expect(screen.getByText('Writing Center')).toBeOnTheScreen();
        },
    );

    it('shows the walking time when location is already permitted', async () => {
        stubApi('GET /route', buildWalkingRoute());
        await renderBuilding({ services: createMapServices() });
        expect(await screen.findByText('LIB · 3 min walk')).toBeOnTheScreen();
    });

    it('estimates a step-free walk when that is the saved choice', async () => {
        const requests = stubApi('GET /route', buildWalkingRoute());
        await renderBuilding({
            services: createMapServices(),
            stores: { mapPreferences: { isStepFree: true } },
        });
        await screen.findByText(/min walk/);
        expect(requests[0].searchParams.isStepFree).toBe('true');
    });

    it('does not ask for the location permission', async () => {
        const { services } = await renderBuilding();
        await screen.findByText('LIB');
        expect(services.location.promptCount).toBe(0);
    });

    it('opens directions from "Walk here"', async () => {
        const { getCurrentRoute } = await renderBuilding();
        await pressControl('Walk here');
        expect(getCurrentRoute()).toEqual({
            name: 'Directions',
            params: { buildingId: 'north-lib' },
        });
    });

    it('disables "Walk here" while offline', async () => {
        const { services } = await renderBuilding();
        await screen.findByText('LIB');
        act(() => services.network.setOnline(false));
        await waitFor(() =>
            expect(screen.getByRole('button', { name: 'Walk here' })).toBeDisabled(),
        );
    });

    it('confirms a save with a haptic', async () => {
        const { services } = await renderBuilding();
        await pressControl('Save');
        expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
        expect(services.haptics.events).toEqual(['success']);
    });

    it('removes a favorite that was saved under an alias', async () => {
        stubMapApi({ buildings: [buildBuilding({ aliasIds: ['north:w1'] })] });
        const favoriteBuildings = [
            { buildingId: 'north:w1', name: 'Library', addedAt: '2027-01-01T00:00:00Z' },
        ];
        await renderBuilding({ stores: { favoriteBuildings: { favoriteBuildings } } });
        await pressControl('Saved');
        expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    });

    it('shows the listed building with Retry when its detail fails', async () => {
        stubApiError('GET /buildings/:id');
        await renderBuilding();
        await screen.findByText('LIB');
        expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });

    it('says when the building no longer exists', async () => {
        await renderBuilding({ buildingId: 'north-old' });
        expect(await screen.findByText('This building is no longer listed')).toBeOnTheScreen();
    });
});
