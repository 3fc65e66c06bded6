import maplibregl from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../../app/src/lib/mapCamera';
import { buildBackgroundStyle } from '../../../app/src/lib/mapSources';
import { mapCanvasPropTypes } from '../../../app/src/services/mapCanvasPropTypes';
import { recordDisplayedRoute } from '../../fakes/displayedRoute';
import { MapLibreContext } from './MapLibreContext';
import { MapLibreMarker } from './MapLibreMarker';
import { MapLibreSource } from './MapLibreSource';

const EMPTY_SOURCE = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };

function buildStyle(sources, backgroundColor) {
    const style = buildBackgroundStyle(backgroundColor);
    return {
        ...style,
        sources: Object.fromEntries(sources.map(({ id }) => [id, EMPTY_SOURCE])),
        layers: [
            ...style.layers,
            ...sources.flatMap(({ id, layers }) => layers.map(layer => ({ ...layer, source: id }))),
        ],
    };
}

/** Draws what the phone draws when it has no tiles, so it makes no network request. */
export function MapLibreMap({
    sources,
    viewport,
    backgroundColor,
    renderMarkers,
    onPress,
    onViewportChange,
}) {
    const containerRef = useRef(null);
    const [map, setMap] = useState(null);

    const handlePress = useEffectEvent(({ lngLat }) => onPress(lngLat.toArray()));
    const handleMove = useEffectEvent(({ originalEvent, target }) =>
        onViewportChange({
            center: target.getCenter().toArray(),
            zoom: target.getZoom(),
            bearing: target.getBearing(),
            isGesture: originalEvent !== undefined,
        }),
    );
    const createMap = useEffectEvent(
        () =>
            new maplibregl.Map({
                container: containerRef.current,
                style: buildStyle(sources, backgroundColor),
                center: viewport.center,
                zoom: viewport.zoom,
                bearing: viewport.bearing,
                minZoom: MIN_ZOOM,
                maxZoom: MAX_ZOOM,
                maxPitch: 0,
                dragRotate: false,
                attributionControl: false,
            }),
    );

    useEffect(() => {
        const newMap = createMap();
        newMap.touchZoomRotate.disableRotation();
        newMap.on('click', event => handlePress(event));
        newMap.on('move', event => handleMove(event));
        newMap.once('style.load', () => setMap(newMap));
        // Screenshots and end-to-end tests wait for data-idle.
        const { dataset } = newMap.getContainer();
        newMap.on('dataloading', () => (dataset.idle = 'false'));
        newMap.on('render', () => (dataset.idle = 'false'));
        newMap.on('idle', () => (dataset.idle = 'true'));
        return () => newMap.remove();
    }, []);

    useEffect(() => {
        map?.setPaintProperty('background', 'background-color', backgroundColor);
    }, [map, backgroundColor]);

    useEffect(() => recordDisplayedRoute(sources), [sources]);

    useEffect(() => {
        const { center, zoom, bearing, durationMs, isLinear } = viewport;
        const easing = isLinear ? { easing: fraction => fraction } : {};
        map?.easeTo({ center, zoom, bearing, duration: durationMs, ...easing });
    }, [map, viewport]);

    return (
        <div ref={containerRef} data-testid="campus-map" style={containerStyle}>
            <MapLibreContext value={map}>
                {map && sources.map(source => <MapLibreSource key={source.id} source={source} />)}
                {map && renderMarkers({ Marker: MapLibreMarker, hasGlyphs: false })}
            </MapLibreContext>
        </div>
    );
}

MapLibreMap.propTypes = mapCanvasPropTypes;

const containerStyle = { position: 'absolute', inset: 0, zIndex: 0 };
