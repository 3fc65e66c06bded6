import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches every query on screen. Hidden screens have no active query. */
export function useRefetchActiveQueries() {
    const queryClient = useQueryClient();
    return () => queryClient.refetchQueries({ type: 'active' });
}
