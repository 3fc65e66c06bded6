import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';
import { sourcePropType } from '../mapCanvasPropTypes';

const LAYER_COMPONENTS = {
    circle: CircleLayer,
    fill: FillLayer,
    line: LineLayer,
    symbol: SymbolLayer,
};

// @rnmapbox/maps takes the style spec's paint and layout properties in one camelCase object.
function toLayerStyle({ paint, layout }) {
    return Object.fromEntries(
        Object.entries({ ...paint, ...layout }).map(([name, value]) => [
            name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase()),
            value,
        ]),
    );
}

// Memoized because ShapeSource serializes its GeoJSON on every render.
export const MapboxSource = memo(function MapboxSource({ source }) {
    return (
        <ShapeSource id={source.id} shape={source.data}>
            {source.layers.map(layer => {
                const Layer = LAYER_COMPONENTS[layer.type];
                return (
                    <Layer
                        key={layer.id}
                        id={layer.id}
                        filter={layer.filter}
                        minZoomLevel={layer.minzoom}
                        style={toLayerStyle(layer)}
                    />
                );
            })}
        </ShapeSource>
    );
});

MapboxSource.propTypes = {
    source: sourcePropType.isRequired,
};
