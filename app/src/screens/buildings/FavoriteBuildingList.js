import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { Placeholder } from '../../components/Placeholder';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { RoundButton } from '../../components/RoundButton';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useToast } from '../../components/ToastProvider';
import { useBuildings } from '../../hooks/useBuildings';
import { useFavoriteBuildings } from '../../hooks/useFavoriteBuildings';
import { findBuilding } from '../../lib/buildingIds';
import { BuildingRow } from './BuildingRow';

export function FavoriteBuildingList() {
    const navigation = useNavigation();
    const showToast = useToast();
    const query = useBuildings();
    const { favoriteBuildings, addFavoriteBuilding, removeFavoriteBuildings } =
        useFavoriteBuildings();

    function removeFavorite(favorite) {
        removeFavoriteBuildings([favorite.buildingId]);
        showToast(`Removed ${favorite.name}`, {
            actionLabel: 'Undo',
            onActionPress: () => addFavoriteBuilding(favorite),
        });
    }

    function renderFavorite(favorite) {
        const { buildingId, name } = favorite;
        const building = findBuilding(query.data ?? [], buildingId);
        const action = (
            <RoundButton
                icon="heart"
                tone="accent"
                aria-label={`Remove ${building?.name ?? name}`}
                onPress={() => removeFavorite(favorite)}
            />
        );
        const openBuilding = () => navigation.navigate('Building', { buildingId });
        if (building) {
            return (
                <BuildingRow
                    key={buildingId}
                    building={building}
                    action={action}
                    onPress={openBuilding}
                />
            );
        }
        // Without the building list, it is unknown whether the building still exists.
        const isUnavailable = query.data !== undefined;
        return (
            <ListRow
                key={buildingId}
                icon="business-outline"
                tone="neutral"
                title={name}
                subtitle={isUnavailable ? 'Unavailable' : undefined}
                action={action}
                onPress={isUnavailable ? undefined : openBuilding}
            />
        );
    }

    return (
        <ScreenScrollView onRefresh={query.refetch}>
            {favoriteBuildings.length === 0 ? (
                <Placeholder
                    icon="heart-outline"
                    title="No saved buildings yet"
                    hint="Open a building on the map and tap Save to keep it here."
                    actionLabel="Open the map"
                    actionIcon="map-outline"
                    onActionPress={() => navigation.navigate('Map')}
                />
            ) : (
                <>
                    <QueryStatusBar query={query} />
                    <RowGroup>
                        {[...favoriteBuildings]
                            .sort((a, b) => b.addedAt.localeCompare(a.addedAt))
                            .map(renderFavorite)}
                    </RowGroup>
                </>
            )}
        </ScreenScrollView>
    );
}
