import PropTypes from 'prop-types';

export const forecastHourPropType = PropTypes.shape({
    time: PropTypes.string.isRequired,
    tempC: PropTypes.number.isRequired,
    conditionCode: PropTypes.number,
    isDay: PropTypes.bool,
});

export const weatherPropType = PropTypes.shape({
    tempC: PropTypes.number.isRequired,
    highC: PropTypes.number.isRequired,
    lowC: PropTypes.number.isRequired,
    condition: PropTypes.string.isRequired,
    conditionCode: PropTypes.number,
    isDay: PropTypes.bool,
    fetchedAt: PropTypes.string.isRequired,
    hourlyForecast: PropTypes.arrayOf(forecastHourPropType).isRequired,
    attribution: PropTypes.shape({ text: PropTypes.string, url: PropTypes.string }).isRequired,
});
