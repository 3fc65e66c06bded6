import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const HALO_SIZE = 46;
const DOT_SIZE = 20;

export function LocationDot() {
    const { colors } = useAppTheme();
    const fill = { backgroundColor: colors.map.location };

    return (
        <View accessible role="img" aria-label="Your location" style={styles.container}>
            <View style={[StyleSheet.absoluteFill, styles.halo, fill]} />
            <View style={[styles.dot, fill, { borderColor: colors.map.pinOutline }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        width: HALO_SIZE,
        height: HALO_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    halo: { borderRadius: radii.pill, opacity: 0.22 },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 3, borderRadius: radii.pill },
});
