import PropTypes from 'prop-types';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Placeholder } from '../../components/Placeholder';
import { QueryList } from '../../components/QueryList';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useBuildingSearch } from '../../hooks/useBuildingSearch';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { spacing } from '../../theme/tokens';
import { BuildingRow } from './BuildingRow';

const NO_MATCH = {
    icon: 'search-outline',
    title: 'No buildings found',
    hint: 'Check the spelling, or try a building code or a department.',
};
const NO_BUILDINGS = {
    icon: 'business-outline',
    title: 'No buildings yet',
    hint: 'This campus has no buildings on the map. Type a name to search the other campuses.',
};

/** Covers its screen with a building search. `children` go above the results. */
export function BuildingSearch({
    campusId,
    placeholder = 'Building, code or department',
    shouldFocus = true,
    onSelect,
    onClose,
    children,
}) {
    const [text, setText] = useState('');
    const { query, rows, addRecentBuildingId, clearRecents } = useBuildingSearch(text, campusId);
    const hasText = text.trim() !== '';
    useAndroidBack(useIsScreenFocused() ? onClose : undefined);

    function selectBuilding(building) {
        Keyboard.dismiss();
        addRecentBuildingId(building.id);
        onSelect(building);
    }

    function renderRow({ item }) {
        if (item.sectionTitle) {
            return (
                <SectionHeader
                    title={item.sectionTitle}
                    actionLabel={item.isRecent ? 'Clear' : undefined}
                    onActionPress={clearRecents}
                    style={styles.sectionHeader}
                />
            );
        }
        return (
            <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
                <BuildingRow
                    building={item.building}
                    department={item.department}
                    onPress={() => selectBuilding(item.building)}
                />
            </RowGroupItem>
        );
    }

    return (
        <View style={StyleSheet.absoluteFill}>
            <Screen>
                <View style={styles.header}>
                    <View style={styles.searchRow}>
                        <BackButton aria-label="Close search" onPress={onClose} />
                        <SearchField
                            value={text}
                            placeholder={placeholder}
                            autoFocus={shouldFocus}
                            onChangeText={setText}
                            onSubmitEditing={() =>
                                rows[0]?.building && selectBuilding(rows[0].building)
                            }
                            style={styles.searchField}
                        />
                    </View>
                    {!hasText && children}
                </View>
                <QueryList
                    // A new list for each text starts at its first result.
                    key={text}
                    query={query}
                    subject="the buildings"
                    items={rows}
                    keyExtractor={row => row.key}
                    getItemType={row => (row.sectionTitle ? 'header' : 'building')}
                    renderItem={renderRow}
                    empty={<Placeholder {...(hasText ? NO_MATCH : NO_BUILDINGS)} />}
                    keyboardDismissMode="on-drag"
                />
            </Screen>
        </View>
    );
}

BuildingSearch.propTypes = {
    campusId: PropTypes.string,
    placeholder: PropTypes.string,
    shouldFocus: PropTypes.bool,
    onSelect: PropTypes.func.isRequired,
    onClose: PropTypes.func.isRequired,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    searchField: { flex: 1 },
    sectionHeader: { marginTop: 0, paddingVertical: spacing.md },
});
