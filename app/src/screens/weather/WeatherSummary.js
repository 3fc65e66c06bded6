import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Placeholder } from '../../components/Placeholder';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useTemperatureUnits } from '../../hooks/useTemperatureUnits';
import { formatHighAndLow, formatTemperature } from '../../lib/temperature';
import { spacing } from '../../theme/tokens';
import { WeatherIcon } from './WeatherIcon';
import { WeatherPanel } from './WeatherPanel';
import { weatherPropType } from './weatherPropTypes';

/** Home's weather card. */
export function WeatherSummary({ readings, campusId }) {
    const navigation = useNavigation();
    const units = useTemperatureUnits();
    const isLargeText = useIsLargeText();
    const isNarrowScreen = useIsNarrowScreen();
    const weather = readings.find(reading => reading.campusId === campusId);
    if (!weather) {
        return (
            <Placeholder
                isCompact
                icon="cloud-outline"
                tone="neutral"
                title="No weather reading right now"
            />
        );
    }

    return (
        <Touchable
            accessibilityHint="Opens the weather for every campus"
            onPress={() => navigation.navigate('Weather')}
        >
            <WeatherPanel weather={weather}>
                <View style={!isLargeText && styles.row}>
                    <AppText variant="display" color="onFill">
                        {formatTemperature(weather.tempC, units)}
                    </AppText>
                    <View style={!isLargeText && styles.description}>
                        <AppText variant="cardTitle" color="onFill">
                            {weather.condition}
                        </AppText>
                        <AppText variant="secondary" color="onFill">
                            {formatHighAndLow(weather, units)}
                        </AppText>
                        <AppText variant="secondary" color="onFill" style={styles.attribution}>
                            {weather.attribution.text}
                        </AppText>
                    </View>
                    {!isLargeText && !isNarrowScreen && <WeatherIcon reading={weather} size={40} />}
                </View>
            </WeatherPanel>
        </Touchable>
    );
}

WeatherSummary.propTypes = {
    readings: PropTypes.arrayOf(weatherPropType).isRequired,
    campusId: PropTypes.string,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    description: { flex: 1 },
    attribution: { fontSize: 11, lineHeight: 15 },
});
