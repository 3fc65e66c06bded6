import { lazy, Suspense } from 'react';

// Loads on first use, as the phone's map does.
const MapLibreMap = lazy(async () => ({ default: require('./map/MapLibreMap').MapLibreMap }));

export function PreviewMap(props) {
    return (
        <Suspense fallback={null}>
            <MapLibreMap {...props} />
        </Suspense>
    );
}
