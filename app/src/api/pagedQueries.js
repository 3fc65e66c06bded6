import { infiniteQueryOptions } from '@tanstack/react-query';

import { listPageItems, trimPages } from '../lib/pages';

const RETAINED_PAGE_COUNT = 5;

/** Builds the query of a cursor-paged list. A null `campusId` covers every campus. */
export function buildPagedQuery(apiClient, { listKey, path, schema, campusId }) {
    return infiniteQueryOptions({
        queryKey: [...listKey, campusId],
        queryFn: ({ pageParam, signal }) =>
            apiClient.get(path, { params: { campusId, cursor: pageParam }, schema, signal }),
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
        meta: { persistence: 'storage' },
    });
}

/** Returns query options that start a detail query with its item from the newest cached list. */
export function seedFromCachedLists(queryClient, listKey, itemId) {
    const findItem = query => listPageItems(query?.state.data).find(item => item.id === itemId);
    const findListQuery = () =>
        queryClient
            .getQueryCache()
            .findAll({ queryKey: listKey })
            .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
            .find(findItem);

    return {
        initialData: () => findItem(findListQuery()),
        initialDataUpdatedAt: () => findListQuery()?.state.dataUpdatedAt,
    };
}

/** Bounds the cached lists. Every cached page is stored, and requested again by each refetch. */
export function trimCachedLists(queryClient, listKey) {
    for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: listKey })) {
        if (state.data?.pages.length > RETAINED_PAGE_COUNT) {
            queryClient.setQueryData(queryKey, trimPages(state.data, RETAINED_PAGE_COUNT), {
                updatedAt: state.dataUpdatedAt,
            });
        }
    }
}
