import PropTypes from 'prop-types';

import { IconTile } from '../../components/IconTile';
import { useCampusTimeZone } from '../../hooks/useCampusTimeZone';
import { useStopArrivals } from '../../hooks/useLiveBuses';
import { ArrivalTiles } from './ArrivalTiles';
import { busRoutePropType, stopPropType } from './busPropTypes';
import { BusRouteBadge } from './BusRouteBadge';
import { SheetHeading } from './SheetHeading';
import { StarButton } from './StarButton';

/** The top of a stop's sheet: its name, its star and the next three arrivals of `busRoutes`. */
export function StopArrivals({ stop, busRoutes }) {
    const onlyRoute = busRoutes.length === 1 ? busRoutes[0] : undefined;
    const { arrivals, status } = useStopArrivals(stop.id, busRoutes, onlyRoute?.id);
    const timeZone = useCampusTimeZone(stop.campusId);

    return (
        <>
            <SheetHeading
                leading={
                    onlyRoute ? (
                        <BusRouteBadge busRoute={onlyRoute} />
                    ) : (
                        <IconTile icon="bus-outline" />
                    )
                }
                title={stop.name}
                subtitle={onlyRoute?.name ?? `${busRoutes.length} routes`}
                status={status}
                action={<StarButton stop={stop} />}
            />
            <ArrivalTiles
                arrivals={arrivals}
                status={status}
                timeZone={timeZone}
                hasRouteBadges={!onlyRoute}
            />
        </>
    );
}

StopArrivals.propTypes = {
    stop: stopPropType.isRequired,
    busRoutes: PropTypes.arrayOf(busRoutePropType).isRequired,
};
