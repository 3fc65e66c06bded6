import PropTypes from 'prop-types';

import { Notice } from '../../components/Notice';
import { useCampusBusRoutes } from '../../hooks/useBusNetwork';
import { useVehicles } from '../../hooks/useLiveBuses';
import { getLiveStatus } from '../../lib/busStatus';
import { STATUS_APPEARANCES } from './LiveStatusLine';

/** Says why the Map's live bus layer shows no vehicles, or old ones. */
export function LiveBusNotice({ campusId }) {
    const { query, busRoutes } = useCampusBusRoutes(campusId);
    const vehicleState = useVehicles(busRoutes);
    const status = getLiveStatus(
        query.data ? vehicleState : { isTracked: true, hasPollFailed: query.isError },
    );
    if (status.kind === 'live' || status.kind === 'loading') {
        return null;
    }
    const { icon } = STATUS_APPEARANCES[status.kind];
    return <Notice tone="inverse" icon={icon} message={status.label} />;
}

LiveBusNotice.propTypes = {
    campusId: PropTypes.string,
};
