import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { SectionHeader } from '../../components/SectionHeader';
import { useBusNetwork } from '../../hooks/useBusNetwork';
import { findById, listRoutePaths, listRouteStops, listStopRoutes } from '../../lib/busNetwork';
import { BusMapLayout } from './BusMapLayout';
import { RouteHeading } from './RouteHeading';
import { StopArrivals } from './StopArrivals';
import { StopTimeline } from './StopTimeline';

export function BusRouteScreen() {
    const navigation = useNavigation();
    const { busRouteId, stopId } = useRoute().params;
    const query = useBusNetwork();
    const busRoute = findById(query.data?.busRoutes, busRouteId);
    const busRoutes = useMemo(() => (busRoute ? [busRoute] : []), [busRoute]);
    const camera = useMemo(
        () => busRoute && { fitCoordinates: listRoutePaths(busRoute).flat() },
        [busRoute],
    );
    const stops = busRoute ? listRouteStops(query.data, busRoutes) : [];
    const selectedStop = findById(stops, stopId);
    const hasOtherRoutes = selectedStop && listStopRoutes(query.data, stopId).length > 1;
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
                        <RouteHeading busRoute={busRoute} />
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
