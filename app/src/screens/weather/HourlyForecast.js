import PropTypes from 'prop-types';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useStagedItems } from '../../components/useStagedItems';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTemperatureUnits } from '../../hooks/useTemperatureUnits';
import { formatHour } from '../../lib/dateTime';
import { formatTemperature } from '../../lib/temperature';
import { selectUpcomingHours } from '../../lib/weatherFreshness';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { WeatherIcon } from './WeatherIcon';
import { forecastHourPropType } from './weatherPropTypes';

const INITIAL_HOUR_COUNT = 7;

export function HourlyForecast({ hourlyForecast, timeZone }) {
    const { colors } = useAppTheme();
    const units = useTemperatureUnits();
    const hours = useStagedItems(
        selectUpcomingHours(hourlyForecast, useCurrentTime()),
        INITIAL_HOUR_COUNT,
    );
    if (hours.length === 0) {
        return null;
    }

    return (
        <View style={[styles.section, { borderColor: colors.onFillDivider }]}>
            <ScrollView
                horizontal
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.hours}
            >
                {hours.map(hour => (
                    <View key={hour.time} accessible style={styles.hour}>
                        <AppText variant="secondary" color="onFill">
                            {formatHour(hour.time, timeZone)}
                        </AppText>
                        <WeatherIcon reading={hour} size={20} />
                        <AppText variant="bodyStrong" color="onFill">
                            {formatTemperature(hour.tempC, units)}
                        </AppText>
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

HourlyForecast.propTypes = {
    hourlyForecast: PropTypes.arrayOf(forecastHourPropType).isRequired,
    timeZone: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
    section: { paddingTop: spacing.md, borderTopWidth: 1 },
    strip: { marginHorizontal: -spacing.lg },
    hours: { paddingHorizontal: spacing.sm },
    hour: { alignItems: 'center', gap: spacing.xs, minWidth: 54, paddingHorizontal: 6 },
});
