import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { trimCachedLists } from '../api/pagedQueries';
import { listPageItems } from '../lib/pages';
import { useScreenInfiniteQuery } from './useScreenQuery';

/** Returns a paged `query` and its `items`. Unmounting trims the lists cached under `listKey`. */
export function usePagedList(listKey, queryOptions) {
    const queryClient = useQueryClient();
    const query = useScreenInfiniteQuery(queryOptions);
    const items = useMemo(() => listPageItems(query.data), [query.data]);

    useEffect(() => () => trimCachedLists(queryClient, listKey), [queryClient, listKey]);

    return { query, items };
}
