import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useStagedItems } from '../../components/useStagedItems';
import { useVehicles } from '../../hooks/useLiveBuses';
import { getLiveStatus } from '../../lib/busStatus';
import { spacing } from '../../theme/tokens';
import { busRoutePropType } from './busPropTypes';
import { BusRouteBadge } from './BusRouteBadge';
import { BusRouteThumbnail } from './BusRouteThumbnail';
import { LiveStatusLine } from './LiveStatusLine';

const INITIAL_CARD_COUNT = 7;

/** A card for each route, those with a bus on the road first. */
export function BusRouteCards({ busRoutes }) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const vehicleState = useVehicles(busRoutes);
    const listVehicles = ({ id }) => vehicleState.vehicles?.filter(({ routeId }) => routeId === id);
    const isRunning = busRoute => listVehicles(busRoute)?.length > 0;
    const shownBusRoutes = useStagedItems(
        [...busRoutes.filter(isRunning), ...busRoutes.filter(item => !isRunning(item))],
        INITIAL_CARD_COUNT,
    );

    function renderCard(busRoute) {
        const vehicles = listVehicles(busRoute);
        const status = getLiveStatus({ ...vehicleState, vehicles });
        return (
            <Card
                key={busRoute.id}
                aria-label={`${busRoute.name}, ${status.label}`}
                onPress={() => navigation.navigate('BusRoute', { busRouteId: busRoute.id })}
                style={styles.card}
            >
                <BusRouteBadge busRoute={busRoute} />
                <View style={styles.text}>
                    <AppText variant="cardTitle">{busRoute.name}</AppText>
                    <LiveStatusLine status={status} />
                </View>
                {!isLargeText && (
                    <BusRouteThumbnail
                        busRoute={busRoute}
                        vehicles={vehicles ?? []}
                        isDelayed={status.kind === 'delayed'}
                    />
                )}
            </Card>
        );
    }

    return shownBusRoutes.map(renderCard);
}

BusRouteCards.propTypes = {
    busRoutes: PropTypes.arrayOf(busRoutePropType).isRequired,
};

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
        paddingRight: spacing.md,
    },
    text: { flex: 1, gap: 2 },
});
