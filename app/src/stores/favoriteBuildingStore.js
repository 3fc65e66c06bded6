import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';
import { zStoredList } from './storedList';

// `name` is kept so that a favorite can still be listed after its building is removed.
const zFavoriteBuilding = z.object({
    buildingId: z.string(),
    name: z.string(),
    addedAt: z.string(),
});

export const useFavoriteBuildingStore = createPersistedStore({
    name: 'favoriteBuildings',
    version: 1,
    schema: z.object({ favoriteBuildings: zStoredList(zFavoriteBuilding) }),
    createActions: set => ({
        addFavoriteBuilding: favorite =>
            set(({ favoriteBuildings }) => ({
                favoriteBuildings: [
                    ...favoriteBuildings.filter(other => other.buildingId !== favorite.buildingId),
                    favorite,
                ],
            })),
        removeFavoriteBuildings: buildingIds =>
            set(({ favoriteBuildings }) => ({
                favoriteBuildings: favoriteBuildings.filter(
                    favorite => !buildingIds.includes(favorite.buildingId),
                ),
            })),
    }),
});
