import { useVehicles } from '../../hooks/useLiveBuses';
import { getLiveStatus } from '../../lib/busStatus';
import { formatCount } from '../../lib/text';
import { busRoutePropType } from './busPropTypes';
import { BusRouteBadge } from './BusRouteBadge';
import { SheetHeading } from './SheetHeading';

export function BusRouteHeading({ busRoute }) {
    return (
        <SheetHeading
            leading={<BusRouteBadge busRoute={busRoute} />}
            title={busRoute.name}
            subtitle={formatCount(busRoute.stopIds.length, 'stop', 'stops')}
            status={getLiveStatus(useVehicles([busRoute], busRoute.id))}
        />
    );
}

BusRouteHeading.propTypes = {
    busRoute: busRoutePropType.isRequired,
};
