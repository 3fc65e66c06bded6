import PropTypes from 'prop-types';

import { Icon } from '../../components/Icon';
import { getWeatherAppearance } from '../../lib/weatherConditions';

/** The icon of a reading or forecast hour, colored for a WeatherPanel. */
export function WeatherIcon({ reading, size }) {
    const { icon, sky } = getWeatherAppearance(reading);
    return <Icon name={icon} size={size} color={sky === 'clear' ? 'sun' : 'onFill'} />;
}

WeatherIcon.propTypes = {
    reading: PropTypes.shape({ conditionCode: PropTypes.number, isDay: PropTypes.bool }).isRequired,
    size: PropTypes.number.isRequired,
};
