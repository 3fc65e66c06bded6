import PropTypes from 'prop-types';

import { queryPropType } from '../../components/propTypes';
import { coordinatesPropType } from '../map/mapPropTypes';

export const stepPropType = PropTypes.shape({
    text: PropTypes.string.isRequired,
    maneuver: PropTypes.string.isRequired,
    distanceM: PropTypes.number.isRequired,
});

export const endpointPropType = PropTypes.shape({
    name: PropTypes.string.isRequired,
    campusId: PropTypes.string,
    buildingId: PropTypes.string,
    coordinates: coordinatesPropType,
    isUserLocation: PropTypes.bool,
});

export const guidancePropType = PropTypes.shape({
    walkingRoute: PropTypes.shape({ steps: PropTypes.arrayOf(stepPropType).isRequired }).isRequired,
    hasArrived: PropTypes.bool.isRequired,
    offRouteCoordinates: coordinatesPropType,
});

/** The result of useWalkingRoutePlan. */
export const planPropType = PropTypes.shape({
    start: endpointPropType.isRequired,
    destination: endpointPropType,
    query: queryPropType.isRequired,
    hasSameEndpoints: PropTypes.bool.isRequired,
    isLocating: PropTypes.bool.isRequired,
    locationFailure: PropTypes.oneOf(['denied', 'unavailable']),
    setEndpoint: PropTypes.func.isRequired,
    swapEndpoints: PropTypes.func.isRequired,
});

/** The result of useStepFreeChoice. */
export const stepFreeChoicePropType = PropTypes.shape({
    isStepFree: PropTypes.bool.isRequired,
    toggleStepFree: PropTypes.func.isRequired,
    acceptStairs: PropTypes.func.isRequired,
});
