import { buildCurrentUserQuery } from '../api/authQueries';
import { useApiClient } from './useApiClient';
import { useAuthSession } from './useAuthSession';
import { useScreenQuery } from './useScreenQuery';

/** Returns the user's own Person, also after expiry. It is undefined until loaded. */
export function useCurrentUser() {
    const { userId, isSignedIn } = useAuthSession();
    const options = buildCurrentUserQuery(useApiClient(), userId);
    return useScreenQuery({ ...options, enabled: isSignedIn }).data;
}
