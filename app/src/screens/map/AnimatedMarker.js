import PropTypes from 'prop-types';

import { useAnimatedCoordinates } from '../../hooks/useAnimatedCoordinates';
import { coordinatesPropType } from './mapPropTypes';

/** Holds the animation's state, so that neither the map nor `children` renders on each frame. */
export function AnimatedMarker({ Marker, coordinates, durationMs, children }) {
    return (
        <Marker coordinates={useAnimatedCoordinates(coordinates, durationMs)}>{children}</Marker>
    );
}

AnimatedMarker.propTypes = {
    Marker: PropTypes.elementType.isRequired,
    coordinates: coordinatesPropType.isRequired,
    durationMs: PropTypes.number.isRequired,
    children: PropTypes.element.isRequired,
};
