import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useDeferredScreenFocus } from './useDeferredScreenFocus';

/** `useQuery` that neither polls nor renders while its screen is hidden. */
export function useScreenQuery(options) {
    return useQuery({ ...options, subscribed: useDeferredScreenFocus() });
}

/** `useInfiniteQuery` that neither polls nor renders while its screen is hidden. */
export function useScreenInfiniteQuery(options) {
    return useInfiniteQuery({ ...options, subscribed: useDeferredScreenFocus() });
}
