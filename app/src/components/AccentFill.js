import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';

/** Fills its parent with the accent gradient. The parent clips it with `overflow: 'hidden'`. */
export function AccentFill() {
    const { colors } = useAppTheme();

    return (
        <LinearGradient
            colors={colors.accentGradient}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
        />
    );
}
