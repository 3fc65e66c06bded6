import { useNavigation } from '@react-navigation/native';

import { useCampusBusRoutes } from '../../hooks/useBusNetwork';
import { useBusOverlay } from './useBusOverlay';

/** The Map's live bus layer: every route of the campus, with its stops and vehicles. */
export function useLiveBusOverlay({ campusId, isEnabled }) {
    const navigation = useNavigation();
    const { query, busRoutes } = useCampusBusRoutes(isEnabled ? campusId : null, { isEnabled });
    return useBusOverlay({
        network: query.data,
        busRoutes,
        onStopPress: stop => navigation.navigate('BusStop', { stopId: stop.id }),
    });
}
