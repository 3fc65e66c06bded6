import { useQueries, useQueryClient } from '@tanstack/react-query';

import { buildPersonQuery, findSearchedPerson } from '../api/directoryQueries';
import { HOUR_MS } from '../lib/dateTime';
import { isSavedContactVisible } from '../lib/people';
import { joinQueries } from '../lib/queryState';
import { useSavedContactStore } from '../stores/savedContactStore';
import { useApiClient } from './useApiClient';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useSavedContacts } from './useSavedContacts';
import { useScreenQuery } from './useScreenQuery';
import { useViewerId } from './useViewerId';

/** Builds a person query that keeps the snapshot of that person's saved contact current. */
function buildSyncedPersonQuery(apiClient, viewerId, personId) {
    function syncSavedContact(person) {
        const { savedContacts, updateSavedContact } = useSavedContactStore.getState();
        const contact = savedContacts.find(
            candidate =>
                candidate.personId === personId && isSavedContactVisible(candidate, viewerId),
        );
        if (contact) {
            updateSavedContact(
                contact,
                person ? { person, isUnavailable: false } : { isUnavailable: true },
            );
        }
    }

    return buildPersonQuery(apiClient, { viewerId, personId, onFetched: syncSavedContact });
}

/** Until the API answers, `query.data` comes from a cached search or from the saved contact. */
export function usePerson(personId) {
    const viewerId = useViewerId();
    const queryClient = useQueryClient();
    const { data, error, refetch } = useScreenQuery(
        buildSyncedPersonQuery(useApiClient(), viewerId, personId),
    );
    const savedContact = useSavedContacts().savedContacts.find(
        contact => contact.personId === personId,
    );
    const person =
        data ?? findSearchedPerson(queryClient, { viewerId, personId }) ?? savedContact?.person;

    return {
        query: { data: person, error, refetch },
        savedContact,
        isUnavailable: data === null || Boolean(savedContact?.isUnavailable),
    };
}

/** Refreshes the snapshots of `savedContacts`, and returns the requests joined into one query. */
export function useSavedContactSync(savedContacts) {
    const apiClient = useApiClient();
    const viewerId = useViewerId();

    // Each contact costs one request of the directory's rate limit, so they refresh hourly.
    const queries = savedContacts.map(({ personId }) => ({
        ...buildSyncedPersonQuery(apiClient, viewerId, personId),
        staleTime: HOUR_MS,
        refetchOnWindowFocus: true,
    }));
    return joinQueries(useQueries({ queries, subscribed: useIsScreenFocused() }));
}
