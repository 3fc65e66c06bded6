import { View } from 'react-native';
import { mapCanvasPropTypes, markerPropTypes } from '../../app/src/services/mapCanvasPropTypes';

function FakeMarker({ coordinates, children }) {
    return (
        <View testID="map-marker" coordinates={coordinates}>
            {children}
        </View>
    );
}

FakeMarker.propTypes = markerPropTypes;

/** Renders the markers and exposes every other prop on the element with testID "campus-map". */
export function FakeMapCanvas({ renderMarkers, ...props }) {
    return (
        <View testID="campus-map" {...props}>
            {renderMarkers({ Marker: FakeMarker, hasGlyphs: false })}
        </View>
    );
}

FakeMapCanvas.propTypes = mapCanvasPropTypes;
