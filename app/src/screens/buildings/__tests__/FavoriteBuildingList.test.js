import { screen } from '@testing-library/react-native';

import { stubApiOffline } from '../../../../../dev/testing/api';
import { pressControl } from '../../../../../dev/testing/interactions';
import { buildBuilding, stubMapApi } from '../../../../../dev/testing/mapBuilders';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { FavoriteBuildingList } from '../FavoriteBuildingList';

function renderFavorite(buildingId, name) {
    const favoriteBuildings = [{ buildingId, name, addedAt: '2027-01-01T00:00:00Z' }];
    return renderScreen(<FavoriteBuildingList />, {
        stores: { favoriteBuildings: { favoriteBuildings } },
    });
}

beforeEach(() => stubMapApi());

describe('FavoriteBuildingList', () => {
    it('opens a saved building', async () => {
        const { getCurrentRoute } = await renderFavorite('north-lib', 'Main Library');
        await pressControl(/LIB/);
        expect(getCurrentRoute()).toEqual({
            name: 'Building',
            params: { buildingId: 'north-lib' },
        });
    });

    it('shows the building that replaced a saved one', async () => {
        stubMapApi({ buildings: [buildBuilding({ aliasIds: ['north:w1'] })] });
        await renderFavorite('north:w1', 'Library');
        expect(await screen.findByText('Main Library')).toBeOnTheScreen();
    });

    it('marks a building that is gone as unavailable, and removes it', async () => {
        await renderFavorite('north-old', 'Old Armory');
        await screen.findByText('Unavailable');
        await pressControl('Remove Old Armory');
        expect(screen.getByText('No saved buildings yet')).toBeOnTheScreen();
    });

    it('does not mark a building as unavailable when the list cannot load', async () => {
        stubApiOffline('GET /buildings');
        await renderFavorite('north-lib', 'Main Library');
        await screen.findByText(/You're offline/);
        expect(screen.getByText('Main Library')).toBeOnTheScreen();
        expect(screen.queryByText('Unavailable')).toBeNull();
    });

    it('restores a removed building on Undo', async () => {
        await renderFavorite('north-lib', 'Main Library');
        await pressControl('Remove Main Library');
        await pressControl('Undo');
        expect(await screen.findByText('Main Library')).toBeOnTheScreen();
    });
});
