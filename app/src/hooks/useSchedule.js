import { buildScheduleQuery } from '../api/scheduleQueries';
import { useApiClient } from './useApiClient';
import { useAuthSession } from './useAuthSession';
import { useScreenQuery } from './useScreenQuery';

/**
 * The query of the student's terms, each with its classSessions. After the sign-in expires it
 * stops fetching and still returns the cached data.
 */
export function useSchedule({ refetchOnMount = true } = {}) {
    const { userId, isSignedIn } = useAuthSession();
    return useScreenQuery({
        ...buildScheduleQuery(useApiClient(), userId),
        enabled: isSignedIn,
        refetchOnMount,
    });
}
