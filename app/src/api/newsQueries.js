import { queryOptions } from '@tanstack/react-query';

import { apiPath } from './apiPath';
import { zNewsItem, zNewsPage } from './generated/schemas';
import { buildPagedQuery } from './pagedQueries';

export const NEWS_LIST_KEY = ['news', 'list'];

export function buildNewsListQuery(apiClient, campusId) {
    return buildPagedQuery(apiClient, {
        listKey: NEWS_LIST_KEY,
        path: '/news',
        schema: zNewsPage,
        campusId,
    });
}

export function buildArticleQuery(apiClient, articleId) {
    return queryOptions({
        queryKey: ['news', 'detail', articleId],
        queryFn: ({ signal }) =>
            apiClient.get(apiPath`/news/${articleId}`, { schema: zNewsItem, signal }),
        meta: { persistence: 'storage' },
    });
}
