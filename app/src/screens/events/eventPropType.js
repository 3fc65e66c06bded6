import PropTypes from 'prop-types';

export const eventPropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    campusId: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    start: PropTypes.string.isRequired,
    end: PropTypes.string.isRequired,
    isAllDay: PropTypes.bool.isRequired,
    location: PropTypes.string.isRequired,
    buildingId: PropTypes.string,
    description: PropTypes.string.isRequired,
});
