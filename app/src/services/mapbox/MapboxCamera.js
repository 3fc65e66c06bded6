import { Camera } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../lib/mapCamera';
import { viewportPropType } from '../mapCanvasPropTypes';

function toCameraStop({ center, zoom, bearing }) {
    return { centerCoordinate: center, zoomLevel: zoom, heading: bearing };
}

export function MapboxCamera({ viewport }) {
    const cameraRef = useRef(null);
    const [initialViewport] = useState(viewport);

    // Camera's props cannot repeat a move to the same values, which recentering needs.
    useEffect(() => {
        if (viewport !== initialViewport) {
            cameraRef.current.setCamera({
                ...toCameraStop(viewport),
                animationDuration: viewport.durationMs,
                animationMode: viewport.isLinear ? 'linearTo' : 'easeTo',
            });
        }
    }, [viewport, initialViewport]);

    return (
        <Camera
            ref={cameraRef}
            defaultSettings={toCameraStop(initialViewport)}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
        />
    );
}

MapboxCamera.propTypes = {
    viewport: viewportPropType.isRequired,
};
