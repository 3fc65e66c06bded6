import PropTypes from 'prop-types';

const coordinatesPropType = PropTypes.arrayOf(PropTypes.number);

export const sourcePropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    data: PropTypes.shape({ type: PropTypes.string.isRequired }).isRequired,
    layers: PropTypes.arrayOf(
        PropTypes.shape({ id: PropTypes.string.isRequired, type: PropTypes.string.isRequired }),
    ).isRequired,
});

export const viewportPropType = PropTypes.shape({
    center: coordinatesPropType.isRequired,
    zoom: PropTypes.number.isRequired,
    bearing: PropTypes.number.isRequired,
    durationMs: PropTypes.number.isRequired,
    isLinear: PropTypes.bool.isRequired,
});

/** The interface that every implementation of the `MapCanvas` service has. */
export const mapCanvasPropTypes = {
    /** Drawn in order. The list of ids must not change while the map is mounted. */
    sources: PropTypes.arrayOf(sourcePropType).isRequired,
    /** Drawn last, and only while the engine can load glyphs. */
    textSource: sourcePropType.isRequired,
    /** The camera moves to it whenever its identity changes. */
    viewport: viewportPropType.isRequired,
    backgroundColor: PropTypes.string.isRequired,
    isDark: PropTypes.bool.isRequired,
    isOnline: PropTypes.bool.isRequired,
    /** Distance in dp from the bottom edge to the engine's logo and attribution button. */
    ornamentBottom: PropTypes.number.isRequired,
    /** `({ Marker, hasGlyphs }) => ReactNode` */
    renderMarkers: PropTypes.func.isRequired,
    /** `coordinates => void` */
    onPress: PropTypes.func.isRequired,
    /** `({ center, zoom, bearing, isGesture }) => void`, on every frame of a camera movement. */
    onViewportChange: PropTypes.func.isRequired,
};

export const markerPropTypes = {
    coordinates: coordinatesPropType.isRequired,
    /** A label hangs below its coordinates; other markers are centered. None takes touches. */
    isLabel: PropTypes.bool,
    children: PropTypes.element.isRequired,
};
