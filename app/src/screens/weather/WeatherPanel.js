import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatRelativeAge } from '../../lib/relativeAge';
import { getWeatherAppearance } from '../../lib/weatherConditions';
import { isWeatherStale } from '../../lib/weatherFreshness';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { weatherPropType } from './weatherPropTypes';

/** A card in the colors of the sky, which labels a stale `weather` with its age. */
export function WeatherPanel({ weather, children }) {
    const { colors } = useAppTheme();
    const currentTime = useCurrentTime();
    const gradient = colors.skyGradients[getWeatherAppearance(weather).sky];

    return (
        <LinearGradient
            colors={gradient}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.panel}
        >
            {children}
            {isWeatherStale(weather, currentTime) && (
                <View style={[styles.staleLabel, { backgroundColor: colors.onFillTint }]}>
                    <Icon name="time-outline" size={16} color="onFill" />
                    <AppText variant="secondary" color="onFill" style={styles.staleText}>
                        Out of date · updated {formatRelativeAge(weather.fetchedAt, currentTime)}
                    </AppText>
                </View>
            )}
        </LinearGradient>
    );
}

WeatherPanel.propTypes = {
    weather: weatherPropType.isRequired,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    panel: {
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        overflow: 'hidden',
    },
    staleLabel: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginBottom: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: 6,
        borderRadius: radii.md,
    },
    staleText: { flex: 1 },
});
