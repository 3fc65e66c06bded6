import PropTypes from 'prop-types';
import { useGlidingCoordinates } from '../../hooks/useGlidingCoordinates';
import { coordinatesPropType } from './mapPropTypes';

/** Holds the animation's state, so that neither the map nor `children` renders on each frame. */
export function GlidingMarker({ Marker, coordinates, durationMs, children }) {
    return <Marker coordinates={useGlidingCoordinates(coordinates, durationMs)}>{children}</Marker>;
}

GlidingMarker.propTypes = {
    Marker: PropTypes.elementType.isRequired,
    coordinates: coordinatesPropType.isRequired,
    durationMs: PropTypes.number.isRequired,
    children: PropTypes.element.isRequired,
};
