import { queryOptions } from '@tanstack/react-query';

import { groupClassSessionsByTerm } from '../lib/terms';
import { zClassSessionList, zTermList } from './generated/schemas';
import { buildPrivateQueryKey } from './privateQueries';

function selectTerms({ terms, classSessions }) {
    return groupClassSessionsByTerm(terms, classSessions);
}

/** One query holds every term, so that all of them open offline and share one update time. */
export function buildScheduleQuery(apiClient, userId) {
    return queryOptions({
        queryKey: buildPrivateQueryKey(userId, 'schedule'),
        queryFn: async ({ signal }) => {
            const [terms, classSessions] = await Promise.all([
                apiClient.get('/terms', { schema: zTermList, signal }),
                apiClient.get('/me/class-sessions', {
                    schema: zClassSessionList,
                    auth: 'required',
                    signal,
                }),
            ]);
            return { terms, classSessions };
        },
        select: selectTerms,
        meta: { persistence: 'storage' },
    });
}
