import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Placeholder } from '../../components/Placeholder';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useTemperatureUnits } from '../../hooks/useTemperatureUnits';
import { formatHighAndLow, formatTemperature } from '../../lib/temperature';
import { spacing } from '../../theme/tokens';
import { HourlyForecast } from './HourlyForecast';
import { WeatherIcon } from './WeatherIcon';
import { WeatherPanel } from './WeatherPanel';
import { weatherPropType } from './weatherPropTypes';

export function CampusWeatherCard({ campus, weather }) {
    const isNarrowScreen = useIsNarrowScreen();
    const units = useTemperatureUnits();
    const isLargeText = useIsLargeText();
    if (!weather) {
        return (
            <Placeholder
                isCompact
                icon="cloud-outline"
                tone="neutral"
                title={campus.name}
                hint="No weather reading right now"
            />
        );
    }

    return (
        <WeatherPanel weather={weather}>
            <View accessible style={[styles.summary, !isLargeText && styles.inlineSummary]}>
                <View style={styles.description}>
                    <AppText variant={isNarrowScreen ? 'cardTitle' : 'heading'} color="onFill">
                        {campus.name}
                    </AppText>
                    <AppText color="onFill">{weather.condition}</AppText>
                    <AppText variant="secondary" color="onFill">
                        {formatHighAndLow(weather, units)}
                    </AppText>
                </View>
                <View style={styles.temperature}>
                    <WeatherIcon reading={weather} size={40} />
                    <AppText variant="display" color="onFill">
                        {formatTemperature(weather.tempC, units)}
                    </AppText>
                </View>
            </View>
            <HourlyForecast hourlyForecast={weather.hourlyForecast} timeZone={campus.timezone} />
        </WeatherPanel>
    );
}

CampusWeatherCard.propTypes = {
    campus: PropTypes.shape({
        name: PropTypes.string.isRequired,
        timezone: PropTypes.string.isRequired,
    }).isRequired,
    weather: weatherPropType,
};

const styles = StyleSheet.create({
    summary: { gap: spacing.sm, paddingTop: spacing.xs },
    inlineSummary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    description: { flexShrink: 1 },
    temperature: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
