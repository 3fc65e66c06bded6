import { queryOptions } from '@tanstack/react-query';

import { getWeatherRefetchDelayMs } from '../lib/weatherFreshness';
import { zWeatherList } from './generated/schemas';

const MIN_REFETCH_INTERVAL_MS = 1000;

/** `clockOffsetMs` converts React Query's device timestamps to the server clock of `fetchedAt`. */
export function buildWeatherQuery(apiClient, clockOffsetMs) {
    function getStaleTime({ state }) {
        return getWeatherRefetchDelayMs(state.data ?? [], state.dataUpdatedAt + clockOffsetMs);
    }

    function getRefetchInterval({ state }) {
        const lastResponseTime = Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
        const delayMs = getWeatherRefetchDelayMs(
            state.data ?? [],
            lastResponseTime + clockOffsetMs,
        );
        return Math.max(lastResponseTime + delayMs - Date.now(), MIN_REFETCH_INTERVAL_MS);
    }

    return queryOptions({
        queryKey: ['weather'],
        queryFn: ({ signal }) => apiClient.get('/weather', { schema: zWeatherList, signal }),
        staleTime: getStaleTime,
        refetchInterval: getRefetchInterval,
        meta: { persistence: 'storage' },
    });
}
