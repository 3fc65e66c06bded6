import { useVehicles } from '../../hooks/useLiveBuses';
import { getLiveStatus } from '../../lib/busStatus';
import { formatCount } from '../../lib/text';
import { busRoutePropType } from './busPropTypes';
import { RouteBadge } from './RouteBadge';
import { SheetHeading } from './SheetHeading';

export function RouteHeading({ busRoute }) {
    return (
        <SheetHeading
            leading={<RouteBadge busRoute={busRoute} />}
            title={busRoute.name}
            subtitle={formatCount(busRoute.stopIds.length, 'stop', 'stops')}
            status={getLiveStatus(useVehicles([busRoute], busRoute.id))}
        />
    );
}

RouteHeading.propTypes = {
    busRoute: busRoutePropType.isRequired,
};
