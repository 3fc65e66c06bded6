import { QueryClient } from '@tanstack/react-query';

const DEFAULT_STALE_TIME_MS = 60_000;

export function createQueryClient() {
    return new QueryClient({
        defaultOptions: {
            queries: {
                staleTime: DEFAULT_STALE_TIME_MS,
                // Cached data must outlive any period without a connection.
                gcTime: Infinity,
                // A retry would extend the wait beyond REQUEST_TIMEOUT_MS.
                retry: false,
                // Offline, a request fails instead of pausing, so no skeleton stays on screen.
                networkMode: 'always',
                refetchOnReconnect: 'always',
                refetchOnWindowFocus: 'always',
            },
            mutations: { gcTime: 0, networkMode: 'always' },
        },
    });
}
