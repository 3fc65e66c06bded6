import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { DAY_MS } from '../lib/dateTime';
import { apiPath } from './apiPath';
import { zAlert, zAlertCategoryList } from './generated/schemas';

export const ALERTS_QUERY_KEY = ['alerts'];

// Validates each alert separately, so that an invalid one hides no other.
const zValidAlertList = z
    .array(zAlert.nullable().catch(null))
    .transform(alerts => alerts.filter(alert => alert !== null));

export function buildAlertListQuery(apiClient) {
    return queryOptions({
        queryKey: [...ALERTS_QUERY_KEY, 'list'],
        queryFn: ({ signal }) => apiClient.get('/alerts', { schema: zValidAlertList, signal }),
        meta: { persistence: 'storage' },
    });
}

export function buildAlertQuery(apiClient, alertId) {
    return queryOptions({
        queryKey: [...ALERTS_QUERY_KEY, 'detail', alertId],
        queryFn: ({ signal }) =>
            apiClient.get(apiPath`/alerts/${alertId}`, { schema: zAlert, signal }),
        staleTime: 0,
    });
}

export function buildAlertCategoriesQuery(apiClient) {
    return queryOptions({
        queryKey: ['alertCategories'],
        queryFn: ({ signal }) =>
            apiClient.get('/alert-categories', { schema: zAlertCategoryList, signal }),
        staleTime: DAY_MS,
        meta: { persistence: 'storage' },
    });
}
