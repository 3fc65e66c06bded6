import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useMapPreferences } from '../../hooks/useMapPreferences';
import { spacing } from '../../theme/tokens';

export function LayerChips() {
    const { isParkingVisible, areBusesVisible, updateMapPreferences } = useMapPreferences();

    return (
        <View role="group" aria-label="Map layers" style={styles.row}>
            <Chip
                label="Parking"
                icon="car-outline"
                isFloating
                isSelected={isParkingVisible}
                onPress={() => updateMapPreferences({ isParkingVisible: !isParkingVisible })}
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

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
});
