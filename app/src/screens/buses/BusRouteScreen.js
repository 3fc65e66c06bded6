import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { SectionHeader } from '../../components/SectionHeader';
import { useBusNetwork } from '../../hooks/useBusNetwork';
import { listBusRoutePaths, listBusRoutesAtStop, listBusRouteStops } from '../../lib/busNetwork';
import { findById } from '../../lib/findById';
import { BusMapLayout } from './BusMapLayout';
import { BusRouteHeading } from './BusRouteHeading';
import { StopArrivals } from './StopArrivals';
import { StopTimeline } from './StopTimeline';

export function BusRouteScreen() {
    const navigation = useNavigation();
    const { busRouteId, stopId } = useRoute().params;
    const query = useBusNetwork();
    const busRoute = findById(query.data?.busRoutes, busRouteId);
    const busRoutes = useMemo(() => (busRoute ? [busRoute] : []), [busRoute]);
    const camera = useMemo(
        () => busRoute && { fitCoordinates: listBusRoutePaths(busRoute).flat() },
        [busRoute],
    );
    const stops = busRoute ? listBusRouteStops(query.data, busRoutes) : [];
    const selectedStop = findById(stops, stopId);
    const hasOtherRoutes = selectedStop && listBusRoutesAtStop(query.data, stopId).length > 1;
    const selectStop = stop => navigation.setParams({ stopId: stop.id });

    return (
        <BusMapLayout
            query={query}
            subject="bus route"
            busRoutes={busRoutes}
            camera={camera}
            selectedStopId={stopId}
            onStopPress={selectStop}
            onBackgroundPress={() => navigation.setParams({ stopId: undefined })}
        >
            {busRoute && (
                <>
                    {selectedStop ? (
                        <StopArrivals stop={selectedStop} busRoutes={busRoutes} />
                    ) : (
                        <BusRouteHeading busRoute={busRoute} />
                    )}
                    <SectionHeader
                        title="Stops"
                        actionLabel={hasOtherRoutes ? 'Other routes here' : undefined}
                        onActionPress={() => navigation.navigate('BusStop', { stopId })}
                    />
                    <StopTimeline
                        busRoute={busRoute}
                        stops={stops}
                        selectedStopId={stopId}
                        onStopPress={selectStop}
                    />
                </>
            )}
        </BusMapLayout>
    );
}
