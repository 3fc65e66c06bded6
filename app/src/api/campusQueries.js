import { queryOptions } from '@tanstack/react-query';

import { HOUR_MS } from '../lib/dateTime';
import { zCampusList } from './generated/schemas';

export function buildCampusListQuery(apiClient) {
    return queryOptions({
        queryKey: ['campuses'],
        queryFn: ({ signal }) => apiClient.get('/campuses', { schema: zCampusList, signal }),
        staleTime: HOUR_MS,
        meta: { persistence: 'storage' },
    });
}
