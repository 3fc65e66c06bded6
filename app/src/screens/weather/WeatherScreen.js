import { StyleSheet } from 'react-native';

import { CardSkeleton } from '../../components/CardSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryScrollView } from '../../components/QueryScrollView';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useCampuses } from '../../hooks/useCampuses';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { useWeather } from '../../hooks/useWeather';
import { sortSelectedCampusFirst } from '../../lib/campuses';
import { joinQueries } from '../../lib/queryState';
import { CampusWeatherCard } from './CampusWeatherCard';
import { TemperatureUnitsPicker } from './TemperatureUnitsPicker';

export function WeatherScreen() {
    const query = joinQueries([useCampuses(), useWeather()]);
    const selectedCampusId = useSelectedCampusId();
    const openUrl = useOpenUrl();

    function renderCards([campuses, readings]) {
        if (readings.length === 0) {
            return (
                <Placeholder
                    icon="partly-sunny-outline"
                    title="No weather yet"
                    hint="There are no readings right now. Pull down to check again."
                />
            );
        }
        const { attribution } = readings[0];
        return (
            <>
                {sortSelectedCampusFirst(campuses, selectedCampusId).map(campus => (
                    <CampusWeatherCard
                        key={campus.id}
                        campus={campus}
                        weather={readings.find(weather => weather.campusId === campus.id)}
                    />
                ))}
                <TextLink
                    label={attribution.text}
                    onPress={() => openUrl(attribution.url)}
                    style={styles.attribution}
                />
            </>
        );
    }

    return (
        <Screen title="Weather" headerActions={<TemperatureUnitsPicker />}>
            <QueryScrollView
                query={query}
                subject="the weather"
                skeleton={<CardSkeleton count={3} height={186} />}
            >
                {renderCards}
            </QueryScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    attribution: { alignSelf: 'center' },
});
