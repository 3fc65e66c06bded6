import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useDistanceUnits } from '../../hooks/useDistanceUnits';
import { formatDistance, formatSpokenDistance } from '../../lib/distance';
import { spacing } from '../../theme/tokens';
import { routeSummaryPropType } from './busPropTypes';
import { BusRouteBadge } from './BusRouteBadge';

const MAX_BADGE_COUNT = 3;

/** The bus stops nearest to a building. */
export function NearestStopsSection({ stops }) {
    const navigation = useNavigation();
    const distanceUnits = useDistanceUnits();

    function renderStop({ id, name, distanceM, routes }) {
        const routeNames = routes.map(busRoute => busRoute.name).join(', ');
        const badges = (
            <View style={styles.badges}>
                {routes.slice(0, MAX_BADGE_COUNT).map(busRoute => (
                    <BusRouteBadge key={busRoute.id} busRoute={busRoute} isSmall />
                ))}
                {routes.length > MAX_BADGE_COUNT && (
                    <AppText variant="secondary">+{routes.length - MAX_BADGE_COUNT}</AppText>
                )}
            </View>
        );
        return (
            <ListRow
                key={id}
                isFlush
                hasChevron
                icon="bus-outline"
                title={name}
                subtitle={formatDistance(distanceM, distanceUnits)}
                trailing={badges}
                aria-label={`${name}, ${formatSpokenDistance(distanceM, distanceUnits)}, ${routeNames}`}
                onPress={() => navigation.navigate('BusStop', { stopId: id })}
            />
        );
    }

    if (stops.length === 0) {
        return null;
    }
    return (
        <View>
            <SectionHeader title="Nearest bus stops" />
            {stops.map(renderStop)}
        </View>
    );
}

NearestStopsSection.propTypes = {
    stops: PropTypes.arrayOf(
        PropTypes.shape({
            id: PropTypes.string.isRequired,
            name: PropTypes.string.isRequired,
            distanceM: PropTypes.number.isRequired,
            routes: PropTypes.arrayOf(routeSummaryPropType).isRequired,
        }),
    ).isRequired,
};

const styles = StyleSheet.create({
    badges: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.xs,
        maxWidth: '35%',
    },
});
