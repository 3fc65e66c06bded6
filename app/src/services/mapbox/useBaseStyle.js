import { useCallback, useEffect, useState } from 'react';
import { buildBackgroundStyle } from '../../lib/mapSources';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const STYLE_TIMEOUT_MS = 6000;

/**
 * Returns the MapView props for Mapbox's tiles, or for a plain background when there is no token
 * or the style does not load. Mapbox draws no source or layer until some style has loaded.
 */
export function useBaseStyle({ hasToken, backgroundColor, isDark, isOnline }) {
    const styleUrl = isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL;
    const [loadedStyleUrl, setLoadedStyleUrl] = useState(null);
    const [failedAttemptKey, setFailedAttemptKey] = useState(null);

    // A change of theme or of connectivity starts a new attempt.
    const attemptKey = `${styleUrl} ${isOnline}`;
    const hasTiles = hasToken && failedAttemptKey !== attemptKey;
    const isLoading = hasTiles && loadedStyleUrl !== styleUrl;

    // After the style has loaded, an error concerns a single tile and needs no fallback.
    const handleLoadingError = useCallback(() => {
        if (isLoading) {
            setFailedAttemptKey(attemptKey);
        }
    }, [isLoading, attemptKey]);

    const handleStyleLoad = useCallback(
        () => setLoadedStyleUrl(hasTiles ? styleUrl : null),
        [hasTiles, styleUrl],
    );

    useEffect(() => {
        const timeoutId = setTimeout(handleLoadingError, STYLE_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [handleLoadingError]);

    return {
        hasTiles,
        styleProps: {
            // MapView ignores styleJSON while styleURL is set.
            styleURL: hasTiles ? styleUrl : undefined,
            styleJSON: JSON.stringify(buildBackgroundStyle(backgroundColor)),
            onMapLoadingError: handleLoadingError,
            onDidFinishLoadingStyle: handleStyleLoad,
        },
    };
}
