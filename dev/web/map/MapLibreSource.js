import { useContext, useEffect } from 'react';
import { sourcePropType } from '../../../app/src/services/mapCanvasPropTypes';
import { MapLibreContext } from './MapLibreContext';

/** Keeps the data and the colors of a source that is already in the map's style up to date. */
export function MapLibreSource({ source }) {
    const map = useContext(MapLibreContext);

    useEffect(() => {
        map.getSource(source.id).setData(source.data);
        for (const { id, paint } of source.layers) {
            Object.entries(paint).forEach(([name, value]) => map.setPaintProperty(id, name, value));
        }
    }, [map, source]);

    return null;
}

MapLibreSource.propTypes = {
    source: sourcePropType.isRequired,
};
