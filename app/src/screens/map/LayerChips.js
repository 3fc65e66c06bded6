import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useMapPreferences } from '../../hooks/useMapPreferences';
import { useParkingLots } from '../../hooks/useParkingLots';
import { spacing } from '../../theme/tokens';

export function LayerChips({ campusId, onCameraChange }) {
    const { isParkingVisible, areBusesVisible, updateMapPreferences } = useMapPreferences();
    const { data: parkingLots = [] } = useParkingLots();

    // Lots are usually at the edge of a campus, so showing them also brings them into view.
    function toggleParking() {
        const campusLots = parkingLots.filter(lot => lot.campusId === campusId);
        if (!isParkingVisible && campusLots.length > 0) {
            onCameraChange({ fitCoordinates: campusLots.flatMap(lot => lot.polygon) });
        }
        updateMapPreferences({ isParkingVisible: !isParkingVisible });
    }

    return (
        <View role="group" aria-label="Map layers" style={styles.row}>
            <Chip
                label="Parking"
                icon="car-outline"
                isFloating
                isSelected={isParkingVisible}
                onPress={toggleParking}
            />
            <Chip
                label="Live buses"
                icon="bus-outline"
                isFloating
                isSelected={areBusesVisible}
                onPress={() => updateMapPreferences({ areBusesVisible: !areBusesVisible })}
            />
        </View>
    );
}

LayerChips.propTypes = {
    campusId: PropTypes.string,
    onCameraChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
});
