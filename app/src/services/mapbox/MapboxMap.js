import Mapbox, { MapView } from '@rnmapbox/maps';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { mapCanvasPropTypes } from '../mapCanvasPropTypes';
import { MapboxCamera } from './MapboxCamera';
import { MapboxMarker } from './MapboxMarker';
import { MapboxSource } from './MapboxSource';
import { useBaseStyle } from './useBaseStyle';

// The Android SDK throws on a blank token, even for an inline style that requests no tiles.
Mapbox.setAccessToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN || 'unconfigured');
Mapbox.setTelemetryEnabled(false);

export function MapboxMap({
    sources,
    textSource,
    viewport,
    backgroundColor,
    isDark,
    isOnline,
    ornamentBottom,
    renderMarkers,
    onPress,
    onViewportChange,
}) {
    const hasToken = Boolean(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
    const { hasTiles, styleProps } = useBaseStyle({ hasToken, backgroundColor, isDark, isOnline });
    // Offline, a cached style loads but its glyphs may not.
    const hasGlyphs = hasTiles && isOnline;

    const handleCameraChange = useCallback(
        ({ properties: { center, zoom, heading }, gestures }) =>
            onViewportChange({
                center,
                zoom,
                bearing: heading,
                isGesture: gestures.isGestureActive,
            }),
        [onViewportChange],
    );

    return (
        <MapView
            {...styleProps}
            testID="campus-map"
            style={StyleSheet.absoluteFill}
            projection="mercator"
            // An Android SurfaceView does not follow screen transitions.
            surfaceView={false}
            pitchEnabled={false}
            rotateEnabled={false}
            scaleBarEnabled={false}
            logoPosition={{ left: 8, bottom: ornamentBottom }}
            attributionPosition={{ left: 96, bottom: ornamentBottom }}
            onPress={feature => onPress(feature.geometry.coordinates)}
            onCameraChanged={handleCameraChange}
        >
            <MapboxCamera viewport={viewport} />
            {sources.map(source => (
                <MapboxSource key={source.id} source={source} />
            ))}
            {hasGlyphs && <MapboxSource source={textSource} />}
            {renderMarkers({ Marker: MapboxMarker, hasGlyphs })}
        </MapView>
    );
}

MapboxMap.propTypes = mapCanvasPropTypes;
