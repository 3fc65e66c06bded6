import maplibregl from 'maplibre-gl';
import { useContext, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { markerPropTypes } from '../../../app/src/services/mapCanvasPropTypes';
import { MapLibreContext } from './MapLibreContext';

function createMarker(isLabel) {
    const element = document.createElement('div');
    element.style.pointerEvents = 'none';
    element.style.zIndex = isLabel ? '0' : '1';
    return new maplibregl.Marker({
        element,
        anchor: isLabel ? 'top' : 'center',
        subpixelPositioning: true,
    });
}

export function MapLibreMarker({ coordinates, isLabel = false, children }) {
    const map = useContext(MapLibreContext);
    const [marker] = useState(() => createMarker(isLabel));

    useEffect(() => {
        marker.setLngLat(coordinates);
    }, [marker, coordinates]);

    useEffect(() => {
        marker.addTo(map);
        // MapLibre labels every marker as a button; the content has its own role and label.
        marker.getElement().removeAttribute('role');
        marker.getElement().removeAttribute('aria-label');
        return () => marker.remove();
    }, [marker, map]);

    return createPortal(children, marker.getElement());
}

MapLibreMarker.propTypes = markerPropTypes;
