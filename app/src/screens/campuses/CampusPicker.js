import PropTypes from 'prop-types';

import { AppText } from '../../components/AppText';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryContent } from '../../components/QueryContent';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { useCampuses } from '../../hooks/useCampuses';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTemperatureUnits } from '../../hooks/useTemperatureUnits';
import { useWeather } from '../../hooks/useWeather';
import { formatRelativeAge } from '../../lib/relativeAge';
import { formatTemperature } from '../../lib/temperature';
import { joinDetails } from '../../lib/text';
import { getWeatherAppearance } from '../../lib/weatherConditions';
import { isWeatherStale } from '../../lib/weatherFreshness';

/** A radio group of the campuses, each with its current weather when there is a reading. */
export function CampusPicker({ selectedCampusId, onSelect }) {
    const campusesQuery = useCampuses();
    const { data: readings = [] } = useWeather();
    const units = useTemperatureUnits();
    const currentTime = useCurrentTime();

    function describeWeather(weather) {
        const age = `updated ${formatRelativeAge(weather.fetchedAt, currentTime)}`;
        return joinDetails([
            formatTemperature(weather.tempC, units),
            weather.condition,
            isWeatherStale(weather, currentTime) && age,
        ]);
    }

    function renderCampus(campus) {
        const weather = readings.find(reading => reading.campusId === campus.id);
        return (
            <RadioRow
                key={campus.id}
                icon={weather ? getWeatherAppearance(weather).icon : 'location'}
                title={campus.name}
                subtitle={weather && describeWeather(weather)}
                isSelected={campus.id === selectedCampusId}
                onPress={() => onSelect(campus)}
            />
        );
    }

    function renderCampuses(campuses) {
        if (campuses.length === 0) {
            return (
                <Placeholder
                    isCompact
                    icon="location-outline"
                    title="No campuses yet"
                    hint="The university hasn't added its campuses."
                />
            );
        }
        return (
            <>
                <RowGroup role="radiogroup" aria-label="Campus">
                    {campuses.map(renderCampus)}
                </RowGroup>
                {readings.length > 0 && (
                    <AppText variant="secondary">{readings[0].attribution.text}</AppText>
                )}
            </>
        );
    }

    return (
        <QueryContent
            query={campusesQuery}
            subject="the campuses"
            isCompact
            skeleton={<ListSkeleton rowCount={3} />}
        >
            {renderCampuses}
        </QueryContent>
    );
}

CampusPicker.propTypes = {
    selectedCampusId: PropTypes.string,
    onSelect: PropTypes.func.isRequired,
};
