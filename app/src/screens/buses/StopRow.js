import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useStopArrivals } from '../../hooks/useLiveBuses';
import { formatLaterArrivals, formatSpokenEta } from '../../lib/busArrivals';
import { listBusRoutesAtStop } from '../../lib/busNetwork';
import { joinDetails } from '../../lib/text';
import { networkPropType, stopPropType } from './busPropTypes';
import { BusRouteBadge } from './BusRouteBadge';
import { EtaText } from './EtaText';

/** A stop with its next arrivals. The badge is that of the first bus to arrive. */
export function StopRow({ network, stop, detail, action }) {
    const navigation = useNavigation();
    const isNarrowScreen = useIsNarrowScreen();
    const isStacked = useIsLargeText() || (Boolean(action) && isNarrowScreen);
    const { arrivals, status } = useStopArrivals(stop.id, listBusRoutesAtStop(network, stop.id));
    const [nextArrival] = arrivals;
    const statusLabel = status.kind === 'live' ? null : status.label;
    const spokenArrivals = arrivals.map(
        ({ busRoute, etaMinutes }) => `${busRoute.name} ${formatSpokenEta(etaMinutes)}`,
    );

    const details = joinDetails([statusLabel ?? nextArrival.busRoute.name, detail]);
    const laterTimes = formatLaterArrivals(arrivals);

    const stackedSubtitle = nextArrival && (
        <>
            {`${details}\n`}
            <EtaText arrival={nextArrival} variant="bodyStrong" />
            {laterTimes && `, then ${laterTimes}`}
        </>
    );
    const times = nextArrival && (
        <View style={styles.times}>
            <EtaText arrival={nextArrival} variant="cardTitle" />
            {laterTimes !== '' && (
                <AppText variant="secondary" style={styles.laterTimes}>
                    {laterTimes}
                </AppText>
            )}
        </View>
    );

    return (
        <ListRow
            leading={
                nextArrival ? (
                    <BusRouteBadge busRoute={nextArrival.busRoute} />
                ) : (
                    <IconTile icon="bus-outline" tone="neutral" />
                )
            }
            title={stop.name}
            subtitle={(isStacked && stackedSubtitle) || details}
            trailing={isStacked ? undefined : times}
            action={action}
            aria-label={[stop.name, detail, statusLabel, ...spokenArrivals]
                .filter(Boolean)
                .join(', ')}
            onPress={() => navigation.navigate('BusStop', { stopId: stop.id })}
        />
    );
}

StopRow.propTypes = {
    network: networkPropType.isRequired,
    stop: stopPropType.isRequired,
    detail: PropTypes.string,
    action: PropTypes.element,
};

const styles = StyleSheet.create({
    times: { alignItems: 'flex-end', maxWidth: '40%' },
    laterTimes: { textAlign: 'right' },
});
