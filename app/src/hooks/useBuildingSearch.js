import { useMemo } from 'react';
import { findBuilding } from '../lib/buildingIds';
import { createSearchIndex, searchBuildings } from '../lib/buildingSearch';
import { useBuildings } from './useBuildings';
import { useMapPreferences } from './useMapPreferences';

function buildRows(keyPrefix, matches) {
    return matches.map((match, index) => ({
        ...match,
        key: `${keyPrefix} ${match.building.id}`,
        isFirst: index === 0,
        isLast: index === matches.length - 1,
    }));
}

function buildSection(header, buildings) {
    const { sectionTitle } = header;
    const rows = buildRows(
        sectionTitle,
        buildings.map(building => ({ building })),
    );
    return rows.length > 0 ? [{ ...header, key: sectionTitle }, ...rows] : [];
}

/** Returns list rows: the matches for `text`, or without text, recent and all campus buildings. */
export function useBuildingSearch(text, campusId) {
    const query = useBuildings();
    const { recentBuildingIds, addRecentBuildingId, updateMapPreferences } = useMapPreferences();
    const searchIndex = useMemo(() => createSearchIndex(query.data ?? []), [query.data]);

    const rows = useMemo(() => {
        if (text.trim() !== '') {
            return buildRows('match', searchBuildings(searchIndex, text, campusId));
        }
        const buildings = searchIndex.map(entry => entry.building);
        const recentBuildings = recentBuildingIds.map(id => findBuilding(buildings, id));
        return [
            ...buildSection(
                { sectionTitle: 'Recent', isRecent: true },
                [...new Set(recentBuildings)].filter(Boolean),
            ),
            ...buildSection(
                { sectionTitle: 'All buildings' },
                buildings.filter(building => building.campusId === campusId),
            ),
        ];
    }, [searchIndex, text, campusId, recentBuildingIds]);

    const clearRecents = () => updateMapPreferences({ recentBuildingIds: [] });
    return { query, rows, addRecentBuildingId, clearRecents };
}
