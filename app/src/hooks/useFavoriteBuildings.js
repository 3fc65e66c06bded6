import { hasBuildingId } from '../lib/buildingIds';
import { useFavoriteBuildingStore } from '../stores/favoriteBuildingStore';
import { useServices } from './useServices';

export function useFavoriteBuildings() {
    const { haptics } = useServices();
    const { favoriteBuildings, addFavoriteBuilding, removeFavoriteBuildings } =
        useFavoriteBuildingStore();

    function isFavorite(building) {
        return favoriteBuildings.some(({ buildingId }) => hasBuildingId(building, buildingId));
    }

    function toggleFavorite(building) {
        if (isFavorite(building)) {
            removeFavoriteBuildings([building.id, ...building.aliasIds]);
            haptics.notifySelection();
        } else {
            const addedAt = new Date().toISOString();
            addFavoriteBuilding({ buildingId: building.id, name: building.name, addedAt });
            haptics.notifySuccess();
        }
    }

    return {
        favoriteBuildings,
        isFavorite,
        toggleFavorite,
        addFavoriteBuilding,
        removeFavoriteBuildings,
    };
}
