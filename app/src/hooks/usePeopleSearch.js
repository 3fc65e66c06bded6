import { buildPeopleSearchQuery } from '../api/directoryQueries';
import { isPersonTypeVisible, isSearchable } from '../lib/people';
import { useApiClient } from './useApiClient';
import { useDebouncedValue } from './useDebouncedValue';
import { useScreenQuery } from './useScreenQuery';
import { useViewerId } from './useViewerId';

export const SEARCH_DEBOUNCE_MS = 250;

/** `personType` is null for every type. No request is sent while `isSignInRequired`. */
export function usePeopleSearch(typedText, personType) {
    const viewerId = useViewerId();
    const searchText = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
    const isSignInRequired = !isPersonTypeVisible(personType, viewerId);
    const query = useScreenQuery({
        ...buildPeopleSearchQuery(useApiClient(), { viewerId, searchText, personType }),
        enabled: isSearchable(searchText) && !isSignInRequired,
    });

    return { query, searchText, isSignInRequired };
}
