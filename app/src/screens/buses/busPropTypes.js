import PropTypes from 'prop-types';

const pathPropType = PropTypes.arrayOf(PropTypes.arrayOf(PropTypes.number));

const routeSummaryShape = {
    id: PropTypes.string.isRequired,
    name: PropTypes.string.isRequired,
    shortName: PropTypes.string.isRequired,
    color: PropTypes.string.isRequired,
};

export const routeSummaryPropType = PropTypes.shape(routeSummaryShape);

export const busRoutePropType = PropTypes.shape({
    ...routeSummaryShape,
    campusId: PropTypes.string.isRequired,
    path: pathPropType.isRequired,
    branchPaths: PropTypes.arrayOf(pathPropType).isRequired,
    stopIds: PropTypes.arrayOf(PropTypes.string).isRequired,
    hasLiveTracking: PropTypes.bool.isRequired,
});

export const stopPropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    campusId: PropTypes.string.isRequired,
    name: PropTypes.string.isRequired,
    lat: PropTypes.number.isRequired,
    lng: PropTypes.number.isRequired,
});

export const networkPropType = PropTypes.shape({
    busRoutes: PropTypes.arrayOf(busRoutePropType).isRequired,
    stops: PropTypes.arrayOf(stopPropType).isRequired,
});

export const vehiclePropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    lat: PropTypes.number.isRequired,
    lng: PropTypes.number.isRequired,
});

export const arrivalPropType = PropTypes.shape({
    etaMinutes: PropTypes.number.isRequired,
    arrivesAt: PropTypes.string.isRequired,
    departsAt: PropTypes.string.isRequired,
    isDelayed: PropTypes.bool.isRequired,
    busRoute: routeSummaryPropType,
});

export const liveStatusPropType = PropTypes.shape({
    kind: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
});
