import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useIsScreenFocused } from './useIsScreenFocused';

/** `useQuery` that neither polls nor renders while its screen is hidden. */
export function useScreenQuery(options) {
    return useQuery({ ...options, subscribed: useIsScreenFocused() });
}

/** `useInfiniteQuery` that neither polls nor renders while its screen is hidden. */
export function useScreenInfiniteQuery(options) {
    return useInfiniteQuery({ ...options, subscribed: useIsScreenFocused() });
}
