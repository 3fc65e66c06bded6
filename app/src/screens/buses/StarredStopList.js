import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { Placeholder } from '../../components/Placeholder';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { RoundButton } from '../../components/RoundButton';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useToast } from '../../components/ToastProvider';
import { useBusNetwork } from '../../hooks/useBusNetwork';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useStarredStops } from '../../hooks/useStarredStops';
import { findById } from '../../lib/findById';
import { StopRow } from './StopRow';

export function StarredStopList() {
    const navigation = useNavigation();
    const showToast = useToast();
    const refetchActiveQueries = useRefetchActiveQueries();
    const { starredStops, addStarredStop, removeStarredStop } = useStarredStops();
    const query = useBusNetwork({ isEnabled: starredStops.length > 0 });
    const network = query.data;

    function renderStarredStop(starredStop) {
        const { stopId } = starredStop;
        const stop = findById(network?.stops, stopId);
        const name = stop?.name ?? starredStop.name;
        function removeWithUndo() {
            removeStarredStop(stopId);
            const undo = () => addStarredStop(starredStop);
            showToast(`Removed ${name}`, { actionLabel: 'Undo', onActionPress: undo });
        }
        const action = (
            <RoundButton
                icon="star"
                tone="accent"
                aria-label={`Remove ${name}`}
                onPress={removeWithUndo}
            />
        );

        if (stop) {
            return <StopRow key={stopId} network={network} stop={stop} action={action} />;
        }
        // Until the stops load, it is unknown whether this one still exists.
        const subtitle = network ? 'Unavailable' : undefined;
        return (
            <ListRow
                key={stopId}
                title={name}
                subtitle={subtitle}
                icon="bus-outline"
                tone="neutral"
                action={action}
            />
        );
    }

    if (starredStops.length === 0) {
        return (
            <ScreenScrollView>
                <Placeholder
                    icon="star-outline"
                    title="No starred stops yet"
                    hint="Open a bus stop and tap the star to see its next buses here and on Home."
                    actionLabel="Find a stop"
                    actionIcon="bus-outline"
                    onActionPress={() => navigation.navigate('Buses')}
                />
            </ScreenScrollView>
        );
    }
    return (
        <ScreenScrollView onRefresh={refetchActiveQueries}>
            <QueryStatusBar query={query} />
            <RowGroup>{starredStops.map(renderStarredStop)}</RowGroup>
        </ScreenScrollView>
    );
}
