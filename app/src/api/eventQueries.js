import { queryOptions } from '@tanstack/react-query';

import { apiPath } from './apiPath';
import { zEvent, zEventPage } from './generated/schemas';
import { buildPagedQuery } from './pagedQueries';

export const EVENT_LIST_KEY = ['events', 'list'];

export function buildEventListQuery(apiClient, campusId) {
    return buildPagedQuery(apiClient, {
        listKey: EVENT_LIST_KEY,
        path: '/events',
        schema: zEventPage,
        campusId,
    });
}

export function buildEventQuery(apiClient, eventId) {
    return queryOptions({
        queryKey: ['events', 'detail', eventId],
        queryFn: ({ signal }) =>
            apiClient.get(apiPath`/events/${eventId}`, { schema: zEvent, signal }),
        meta: { persistence: 'storage' },
    });
}
