import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

const QUERY_KEY = ['locationPermission'];

/** Only `requestPermission` prompts the user. */
export function useLocationPermission() {
    const { location } = useServices();
    const queryClient = useQueryClient();
    const { data: permission } = useScreenQuery({
        queryKey: QUERY_KEY,
        queryFn: () => location.getPermission(),
        // The user can change the permission in the system settings at any time.
        staleTime: 0,
    });

    const requestPermission = useCallback(async () => {
        const currentPermission = await location.getPermission();
        const shouldPrompt =
            currentPermission.status !== 'granted' && currentPermission.canAskAgain;
        const newPermission = shouldPrompt ? await location.requestPermission() : currentPermission;
        await queryClient.cancelQueries({ queryKey: QUERY_KEY });
        queryClient.setQueryData(QUERY_KEY, newPermission);
        return newPermission;
    }, [location, queryClient]);

    return { isGranted: permission?.status === 'granted', requestPermission };
}
