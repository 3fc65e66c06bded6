import { MarkerView } from '@rnmapbox/maps';
import { markerPropTypes } from '../mapCanvasPropTypes';

const TOP_ANCHOR = { x: 0.5, y: 0 };

export function MapboxMarker({ coordinates, isLabel = false, children }) {
    return (
        <MarkerView
            coordinate={coordinates}
            anchor={isLabel ? TOP_ANCHOR : undefined}
            pointerEvents="none"
            // Mapbox draws selected markers above the others.
            isSelected={!isLabel}
            allowOverlap
        >
            {children}
        </MarkerView>
    );
}

MapboxMarker.propTypes = markerPropTypes;
