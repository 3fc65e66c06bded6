import { hashKey, queryOptions } from '@tanstack/react-query';

import { MINUTE_MS } from '../lib/dateTime';
import { apiPath } from './apiPath';
import { zPeopleSearchResult, zPerson } from './generated/schemas';
import { buildPrivateQueryKey } from './privateQueries';

// No query in this file is persisted, because a signed-in user's results include students.
// `viewerId` is the signed-in user's id, or null.

const SEARCH_RETENTION_MS = 30 * MINUTE_MS;

function buildDirectoryQueryKey(viewerId, ...keyParts) {
    return viewerId === null ? keyParts : buildPrivateQueryKey(viewerId, ...keyParts);
}

/** A request with a public key carries no token, so that its result cannot include students. */
function getAuthMode(viewerId) {
    return viewerId === null ? undefined : 'optional';
}

export function buildPeopleSearchQuery(apiClient, { viewerId, searchText, personType }) {
    const keyPrefix = buildDirectoryQueryKey(viewerId, 'peopleSearch', personType);

    function isContinuedSearch(previousKey) {
        const previousText = previousKey[previousKey.length - 1];
        return (
            hashKey(previousKey.slice(0, -1)) === hashKey(keyPrefix) &&
            (searchText.startsWith(previousText) || previousText.startsWith(searchText))
        );
    }

    return queryOptions({
        queryKey: [...keyPrefix, searchText],
        queryFn: ({ signal }) =>
            apiClient.get('/people', {
                params: { query: searchText, type: personType },
                schema: zPeopleSearchResult,
                auth: getAuthMode(viewerId),
                signal,
            }),
        // Earlier results stay while the user types, but never across viewers or filters.
        placeholderData: (previousData, previousQuery) =>
            previousQuery && isContinuedSearch(previousQuery.queryKey) ? previousData : undefined,
        gcTime: SEARCH_RETENTION_MS,
    });
}

/** Returns the Person from any of the viewer's cached searches, or undefined. */
export function findSearchedPerson(queryClient, { viewerId, personId }) {
    return queryClient
        .getQueriesData({ queryKey: buildDirectoryQueryKey(viewerId, 'peopleSearch') })
        .flatMap(([, searchResult]) => searchResult?.items ?? [])
        .find(person => person.id === personId);
}

async function fetchPerson(apiClient, personId, requestOptions) {
    try {
        return await apiClient.get(apiPath`/people/${personId}`, {
            schema: zPerson,
            ...requestOptions,
        });
    } catch (error) {
        // Only the API's own code counts, not a 404 from a proxy or a captive portal.
        if (error.code === 'person_not_found') {
            return null;
        }
        throw error;
    }
}

/** The data, which `onFetched` also receives, is null for a person who is not listed. */
export function buildPersonQuery(apiClient, { viewerId, personId, onFetched }) {
    return queryOptions({
        queryKey: buildDirectoryQueryKey(viewerId, 'person', personId),
        queryFn: async ({ signal }) => {
            const auth = getAuthMode(viewerId);
            const person = await fetchPerson(apiClient, personId, { auth, signal });
            onFetched(person);
            return person;
        },
    });
}
