import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatSpokenEta, hasLayover, isDue } from '../../lib/busArrivals';
import { formatTime } from '../../lib/dateTime';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { arrivalPropType } from './busPropTypes';
import { BusRouteBadge } from './BusRouteBadge';

export const ARRIVAL_TILE_HEIGHT = 72;

export function ArrivalTile({ arrival, timeZone, hasRouteBadge }) {
    const { colors } = useAppTheme();
    const { busRoute, etaMinutes, isDelayed } = arrival;
    const isHighlighted = isDue(etaMinutes) && !isDelayed;
    const plainColor = isDelayed ? 'textSecondary' : 'text';
    const color = isHighlighted ? 'onFill' : plainColor;
    const timeText = hasLayover(arrival)
        ? `Leaves ${formatTime(arrival.departsAt, timeZone)}`
        : formatTime(arrival.arrivesAt, timeZone);

    return (
        <View
            accessible
            role="img"
            aria-label={`${busRoute.name} ${formatSpokenEta(etaMinutes)}, ${timeText}`}
            style={[
                styles.tile,
                { backgroundColor: isHighlighted ? colors.successFill : colors.surfaceMuted },
            ]}
        >
            {hasRouteBadge && <BusRouteBadge busRoute={busRoute} isSmall />}
            <AppText variant="title" color={color}>
                {isDue(etaMinutes) ? 'Due' : etaMinutes}
                {!isDue(etaMinutes) && <AppText color={color}> min</AppText>}
            </AppText>
            <AppText
                variant="caption"
                color={isHighlighted ? 'onFill' : 'textSecondary'}
                style={styles.time}
            >
                {timeText}
            </AppText>
        </View>
    );
}

ArrivalTile.propTypes = {
    arrival: arrivalPropType.isRequired,
    timeZone: PropTypes.string.isRequired,
    hasRouteBadge: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: ARRIVAL_TILE_HEIGHT,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.sm,
        borderRadius: radii.button,
    },
    time: { textAlign: 'center' },
});
