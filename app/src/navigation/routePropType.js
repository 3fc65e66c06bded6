import PropTypes from 'prop-types';

/** Builds the prop type of a screen's `route` from the prop types of its params. */
export function buildRoutePropType(paramPropTypes) {
    return PropTypes.shape({ params: PropTypes.shape(paramPropTypes) }).isRequired;
}
