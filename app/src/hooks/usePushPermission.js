import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** The status is read again on each foreground, since the system settings can change it. */
export function usePushPermission() {
    const { push } = useServices();
    const queryClient = useQueryClient();
    const { data: permissionStatus } = useQuery({
        queryKey: PERMISSION_QUERY_KEY,
        queryFn: () => push.getPermissionStatus(),
    });

    async function requestPermission() {
        await push.requestPermission();
        await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    }

    return { permissionStatus, requestPermission };
}
