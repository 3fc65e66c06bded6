import PropTypes from 'prop-types';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useBusNetwork } from '../../hooks/useBusNetwork';
import { useStarredStops } from '../../hooks/useStarredStops';
import { findById } from '../../lib/findById';
import { StopRow } from './StopRow';

/** The campus's starred stops with their arrivals, on Home and the Buses tab. */
export function StarredStopsSection({ campusId, empty = null }) {
    const { starredStops } = useStarredStops();
    const { data: network } = useBusNetwork({ isEnabled: starredStops.length > 0 });
    const stops = starredStops
        .flatMap(({ stopId }) => findById(network?.stops, stopId) ?? [])
        .filter(stop => stop.campusId === campusId);

    if (stops.length === 0) {
        return empty;
    }
    return (
        <>
            <SectionHeader title="Starred stops" />
            <RowGroup>
                {stops.map(stop => (
                    <StopRow key={stop.id} network={network} stop={stop} />
                ))}
            </RowGroup>
        </>
    );
}

StarredStopsSection.propTypes = {
    campusId: PropTypes.string,
    empty: PropTypes.element,
};
