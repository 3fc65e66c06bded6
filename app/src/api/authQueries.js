import { queryOptions } from '@tanstack/react-query';

import { zCodeRequestResult, zPerson, zSignInResult } from './generated/schemas';
import { buildPrivateQueryKey } from './privateQueries';

export function requestSignInCode(apiClient, email) {
    return apiClient.post('/auth/code', { body: { email }, schema: zCodeRequestResult });
}

export function verifySignInCode(apiClient, { email, code }) {
    return apiClient.post('/auth/verify', { body: { email, code }, schema: zSignInResult });
}

export function buildCurrentUserQuery(apiClient, userId) {
    return queryOptions({
        queryKey: buildPrivateQueryKey(userId, 'currentUser'),
        queryFn: ({ signal }) =>
            apiClient.get('/me', { schema: zPerson, auth: 'required', signal }),
        meta: { persistence: 'storage' },
    });
}
