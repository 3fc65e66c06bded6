import { useMemo } from 'react';

import { buildBusNetworkQuery } from '../api/busQueries';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

/** Returns the query of `{ busRoutes, stops }` for all campuses. */
export function useBusNetwork({ isEnabled = true } = {}) {
    return useScreenQuery({ ...buildBusNetworkQuery(useApiClient()), enabled: isEnabled });
}

/** Returns the network's `query` and the `busRoutes` of `campusId`, which may be null. */
export function useCampusBusRoutes(campusId, options) {
    const query = useBusNetwork(options);
    const network = query.data;
    const busRoutes = useMemo(
        () => network?.busRoutes.filter(busRoute => busRoute.campusId === campusId) ?? [],
        [network, campusId],
    );
    return { query, busRoutes };
}
