import { lazy, Suspense } from 'react';

// Requiring the module here keeps the Mapbox SDK from initializing until a map is first shown.
const MapboxMap = lazy(async () => ({ default: require('./mapbox/MapboxMap').MapboxMap }));

export function MapCanvas(props) {
    return (
        <Suspense fallback={null}>
            <MapboxMap {...props} />
        </Suspense>
    );
}
