import { useQueryClient } from '@tanstack/react-query';

import { buildEventListQuery, buildEventQuery, EVENT_LIST_KEY } from '../api/eventQueries';
import { seedFromCachedLists } from '../api/pagedQueries';
import { hasEventEnded, isEventRemovedError } from '../lib/events';
import { useApiClient } from './useApiClient';
import { useCurrentTime } from './useCurrentTime';
import { usePagedList } from './usePagedList';
import { useScreenQuery } from './useScreenQuery';

/** Returns the events that have not ended. A cached list can hold some that have. */
export function useEvents(campusId) {
    const currentTime = useCurrentTime();
    const { query, items } = usePagedList(
        EVENT_LIST_KEY,
        buildEventListQuery(useApiClient(), campusId),
    );
    return {
        query,
        currentTime,
        events: items.filter(event => !hasEventEnded(event, currentTime)),
    };
}

export function useEvent(eventId) {
    const query = useScreenQuery({
        ...buildEventQuery(useApiClient(), eventId),
        ...seedFromCachedLists(useQueryClient(), EVENT_LIST_KEY, eventId),
    });
    return { query, isRemoved: isEventRemovedError(query.error) };
}
