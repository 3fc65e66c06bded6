import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useBusNetwork } from '../../hooks/useBusNetwork';
import { listBusRoutesAtStop } from '../../lib/busNetwork';
import { findById } from '../../lib/findById';
import { toCoordinates } from '../../lib/geometry';
import { formatCount } from '../../lib/text';
import { BusMapLayout } from './BusMapLayout';
import { BusRouteBadge } from './BusRouteBadge';
import { StopArrivals } from './StopArrivals';

// Wide enough to show a bus a few minutes away.
const STOP_ZOOM = 15.3;

export function BusStopScreen() {
    const navigation = useNavigation();
    const { stopId } = useRoute().params;
    const query = useBusNetwork();
    const network = query.data;
    const stop = findById(network?.stops, stopId);
    const busRoutes = useMemo(
        () => (network ? listBusRoutesAtStop(network, stopId) : []),
        [network, stopId],
    );
    const camera = useMemo(() => stop && { center: toCoordinates(stop), zoom: STOP_ZOOM }, [stop]);

    const renderBusRoute = busRoute => (
        <ListRow
            key={busRoute.id}
            isFlush
            leading={<BusRouteBadge busRoute={busRoute} />}
            title={busRoute.name}
            value={formatCount(busRoute.stopIds.length, 'stop', 'stops')}
            onPress={() => navigation.navigate('BusRoute', { busRouteId: busRoute.id, stopId })}
        />
    );

    return (
        <BusMapLayout
            query={query}
            subject="bus stop"
            busRoutes={busRoutes}
            camera={camera}
            selectedStopId={stopId}
            onStopPress={({ id }) => navigation.setParams({ stopId: id })}
        >
            {stop && (
                <>
                    <StopArrivals stop={stop} busRoutes={busRoutes} />
                    <SectionHeader title="Routes" />
                    <View>{busRoutes.map(renderBusRoute)}</View>
                </>
            )}
        </BusMapLayout>
    );
}
