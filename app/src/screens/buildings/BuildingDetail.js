import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { SectionHeader } from '../../components/SectionHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBuilding } from '../../hooks/useBuilding';
import { useFavoriteBuildings } from '../../hooks/useFavoriteBuildings';
import { useWalkingEstimate } from '../../hooks/useWalkingEstimate';
import { spacing } from '../../theme/tokens';
import { NearestStopsSection } from '../buses/NearestStopsSection';
import { DirectionsButton } from '../directions/DirectionsButton';
import { MissingDetail } from '../map/MissingDetail';
import { BuildingSummary } from './BuildingSummary';

export function BuildingDetail({ buildingId, closeButton }) {
    const query = useBuilding(buildingId);
    const { isFavorite, toggleFavorite } = useFavoriteBuildings();
    const building = query.data;
    const estimate = useWalkingEstimate(building);
    useAnnouncement(building?.name);

    if (query.error?.code === 'building_not_found' || !building) {
        return <MissingDetail query={query} subject="building" closeButton={closeButton} />;
    }
    const isSaved = isFavorite(building);

    return (
        <>
            <BuildingSummary
                building={building}
                walkingMinutes={estimate?.minutes}
                closeButton={closeButton}
            />
            <View style={styles.wrappingRow}>
                <DirectionsButton
                    destination={{ buildingId: building.id }}
                    label="Walk here"
                    icon="walk"
                    style={styles.walkButton}
                />
                <Button
                    variant="secondary"
                    label={isSaved ? 'Saved' : 'Save'}
                    icon={isSaved ? 'heart' : 'heart-outline'}
                    style={styles.saveButton}
                    onPress={() => toggleFavorite(building)}
                />
            </View>
            <QueryStatusBar query={query} />
            {building.departments.length > 0 && (
                <>
                    <SectionHeader title="Departments" />
                    <View style={styles.wrappingRow}>
                        {building.departments.map(department => (
                            <Chip key={department} label={department} />
                        ))}
                    </View>
                </>
            )}
            <NearestStopsSection stops={building.nearestStops} />
        </>
    );
}

BuildingDetail.propTypes = {
    buildingId: PropTypes.string.isRequired,
    closeButton: PropTypes.element,
};

const styles = StyleSheet.create({
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    walkButton: { flexGrow: 8 },
    saveButton: { flexGrow: 1 },
});
