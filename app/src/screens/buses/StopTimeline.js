import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useBusRouteArrivals } from '../../hooks/useLiveBuses';
import { useStarredStops } from '../../hooks/useStarredStops';
import { formatSpokenEta } from '../../lib/busArrivals';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { busRoutePropType, stopPropType } from './busPropTypes';
import { EtaText } from './EtaText';

/** A route's stops in order, each with its next arrival. */
export function StopTimeline({ busRoute, stops, selectedStopId, onStopPress }) {
    const { colors } = useAppTheme();
    const { isStarred } = useStarredStops();
    const arrivals = useBusRouteArrivals(busRoute);
    const lineStyle = { backgroundColor: busRoute.color };
    const dotStyle = { borderColor: busRoute.color, backgroundColor: colors.surface };

    function renderStop(stop, index) {
        const arrival = arrivals.find(({ stopId }) => stopId === stop.id);
        const isSelected = stop.id === selectedStopId;
        return (
            <Touchable
                key={stop.id}
                aria-label={
                    arrival ? `${stop.name}, bus ${formatSpokenEta(arrival.etaMinutes)}` : stop.name
                }
                onPress={() => onStopPress(stop)}
                style={styles.row}
            >
                <View style={styles.track}>
                    <View style={[styles.line, index > 0 && lineStyle]} />
                    <View style={[styles.line, index < stops.length - 1 && lineStyle]} />
                    <View style={[styles.dot, dotStyle, isSelected && styles.selectedDot]} />
                </View>
                <View style={styles.name}>
                    <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.nameText}>
                        {stop.name}
                    </AppText>
                    {isStarred(stop) && <Icon name="star" size={14} color="accentText" />}
                </View>
                {arrival && <EtaText arrival={arrival} variant="bodyStrong" />}
                <Icon name="chevron-forward" size={16} color="textSecondary" />
            </Touchable>
        );
    }

    return <View>{stops.map(renderStop)}</View>;
}

StopTimeline.propTypes = {
    busRoute: busRoutePropType.isRequired,
    stops: PropTypes.arrayOf(stopPropType).isRequired,
    selectedStopId: PropTypes.string,
    onStopPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
    track: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: 24 },
    line: { flex: 1, width: 4 },
    dot: { position: 'absolute', width: 16, height: 16, borderWidth: 3, borderRadius: radii.pill },
    selectedDot: { width: 22, height: 22, borderWidth: 7 },
    name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, padding: spacing.xs },
    nameText: { flexShrink: 1 },
});
