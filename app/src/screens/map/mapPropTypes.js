import PropTypes from 'prop-types';

export const coordinatesPropType = PropTypes.arrayOf(PropTypes.number);

const locatedItemShape = {
    id: PropTypes.string.isRequired,
    campusId: PropTypes.string.isRequired,
    name: PropTypes.string.isRequired,
    lat: PropTypes.number.isRequired,
    lng: PropTypes.number.isRequired,
    hours: PropTypes.string.isRequired,
};

export const buildingPropType = PropTypes.shape({
    ...locatedItemShape,
    code: PropTypes.string.isRequired,
    departments: PropTypes.arrayOf(PropTypes.string).isRequired,
    photoUrl: PropTypes.string,
    nearestStops: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string.isRequired })),
});

export const parkingLotPropType = PropTypes.shape({
    ...locatedItemShape,
    permitTypes: PropTypes.arrayOf(PropTypes.string).isRequired,
    visitorInfo: PropTypes.string.isRequired,
});

export const cameraPropType = PropTypes.shape({
    fitCoordinates: PropTypes.arrayOf(coordinatesPropType),
    center: coordinatesPropType,
    zoom: PropTypes.number,
    bearing: PropTypes.number,
    isFollowing: PropTypes.bool,
});

export const overlayPropType = PropTypes.shape({
    lines: PropTypes.arrayOf(
        PropTypes.shape({
            id: PropTypes.string.isRequired,
            coordinates: PropTypes.arrayOf(coordinatesPropType).isRequired,
            color: PropTypes.string.isRequired,
            /** Shifts the line to its right, so that lines on one street stay visible. */
            offsetDp: PropTypes.number,
        }),
    ),
    points: PropTypes.arrayOf(
        PropTypes.shape({
            coordinates: coordinatesPropType.isRequired,
            color: PropTypes.string.isRequired,
            isSelected: PropTypes.bool,
        }),
    ),
    /** `Marker => ReactNode`. The node may hold its own query, so a poll renders only the markers. */
    renderMarkers: PropTypes.func,
    onPointPress: PropTypes.func,
});
