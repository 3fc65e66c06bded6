import { CardSkeleton } from '../../components/CardSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useCampusBusRoutes } from '../../hooks/useBusNetwork';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { CampusChip } from '../campuses/CampusChip';
import { BusRouteCards } from './BusRouteCards';
import { NearbyStopsSection } from './NearbyStopsSection';
import { StarredStopsSection } from './StarredStopsSection';

const STAR_HINT = (
    <Placeholder
        isCompact
        icon="star-outline"
        title="Star the stops you use"
        hint="Their next buses will show here and on Home."
    />
);

export function BusesScreen() {
    const campusId = useSelectedCampusId();
    const { query, busRoutes } = useCampusBusRoutes(campusId);

    function renderNetwork(network) {
        if (busRoutes.length === 0) {
            return (
                <Placeholder
                    icon="bus-outline"
                    title="No bus routes here"
                    hint="This campus has no bus service listed. Choose another campus to see its buses."
                />
            );
        }
        return (
            <>
                <StarredStopsSection campusId={campusId} empty={STAR_HINT} />
                <NearbyStopsSection network={network} campusId={campusId} />
                <SectionHeader title="Routes" />
                <BusRouteCards busRoutes={busRoutes} />
            </>
        );
    }

    return (
        <Screen title="Buses" headerActions={<CampusChip />}>
            <ScreenScrollView onRefresh={useRefetchActiveQueries()}>
                <QueryContent
                    query={query}
                    subject="the bus routes"
                    skeleton={<CardSkeleton count={4} height={88} />}
                >
                    {renderNetwork}
                </QueryContent>
            </ScreenScrollView>
        </Screen>
    );
}
