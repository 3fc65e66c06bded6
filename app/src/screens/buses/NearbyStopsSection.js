import PropTypes from 'prop-types';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useDistanceUnits } from '../../hooks/useDistanceUnits';
import { useStarredStops } from '../../hooks/useStarredStops';
import { useUserLocation } from '../../hooks/useUserLocation';
import { findNearbyStops } from '../../lib/busNetwork';
import { formatDistance } from '../../lib/distance';
import { networkPropType } from './busPropTypes';
import { StopRow } from './StopRow';

/** The unstarred stops nearest to the user. It appears only if location is already permitted. */
export function NearbyStopsSection({ network, campusId }) {
    const { fix } = useUserLocation();
    const { isStarred } = useStarredStops();
    const distanceUnits = useDistanceUnits();
    const stops = network.stops.filter(stop => stop.campusId === campusId && !isStarred(stop));
    const nearbyStops = fix ? findNearbyStops(stops, fix.coordinates) : [];

    if (nearbyStops.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Near you" />
            <RowGroup>
                {nearbyStops.map(({ stop, distanceM }) => (
                    <StopRow
                        key={stop.id}
                        network={network}
                        stop={stop}
                        detail={formatDistance(distanceM, distanceUnits)}
                    />
                ))}
            </RowGroup>
        </>
    );
}

NearbyStopsSection.propTypes = {
    network: networkPropType.isRequired,
    campusId: PropTypes.string,
};
