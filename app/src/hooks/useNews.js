import { useQueryClient } from '@tanstack/react-query';

import { buildArticleQuery, buildNewsListQuery, NEWS_LIST_KEY } from '../api/newsQueries';
import { seedFromCachedLists } from '../api/pagedQueries';
import { useApiClient } from './useApiClient';
import { usePagedList } from './usePagedList';
import { useScreenQuery } from './useScreenQuery';

export function useNews(campusId) {
    const { query, items } = usePagedList(
        NEWS_LIST_KEY,
        buildNewsListQuery(useApiClient(), campusId),
    );
    return { query, articles: items };
}

export function useArticle(articleId) {
    const query = useScreenQuery({
        ...buildArticleQuery(useApiClient(), articleId),
        ...seedFromCachedLists(useQueryClient(), NEWS_LIST_KEY, articleId),
    });
    return { query, isRemoved: query.error?.code === 'news_item_not_found' };
}
