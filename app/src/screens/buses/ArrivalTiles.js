import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Skeleton } from '../../components/Skeleton';
import { useIsLargeText } from '../../components/useIsLargeText';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { ARRIVAL_TILE_HEIGHT, ArrivalTile } from './ArrivalTile';
import { arrivalPropType, liveStatusPropType } from './busPropTypes';

const TILE_COUNT = 3;
const EMPTY_HINTS = {
    delayed: "We can't get arrival times right now. They'll appear here as soon as we can.",
    noBuses: 'Arrival times will appear here when a bus starts its route.',
    noArrivals: 'The buses on the road are not due here within the hour.',
    untracked: "This campus's buses don't report their positions.",
};

/** One row of three slots. A note fills the slots that have no arrival. */
export function ArrivalTiles({ arrivals, status, timeZone, hasRouteBadges }) {
    const { colors } = useAppTheme();
    const isLargeText = useIsLargeText();
    const emptySlotCount = TILE_COUNT - arrivals.length;

    if (status.kind === 'loading' && arrivals.length === 0) {
        return <Skeleton height={ARRIVAL_TILE_HEIGHT} radius={radii.button} />;
    }
    return (
        <View style={[styles.tiles, !isLargeText && styles.row]}>
            {arrivals.map((arrival, index) => (
                <View key={index} style={!isLargeText && styles.slot}>
                    <ArrivalTile
                        arrival={arrival}
                        timeZone={timeZone}
                        hasRouteBadge={hasRouteBadges}
                    />
                </View>
            ))}
            {emptySlotCount > 0 && (
                <View style={!isLargeText && { flex: emptySlotCount }}>
                    <View style={[styles.note, { borderColor: colors.border }]}>
                        <AppText variant="secondary" style={styles.noteText}>
                            {arrivals.length > 0 ? 'No later times yet' : EMPTY_HINTS[status.kind]}
                        </AppText>
                    </View>
                </View>
            )}
        </View>
    );
}

ArrivalTiles.propTypes = {
    arrivals: PropTypes.arrayOf(arrivalPropType).isRequired,
    status: liveStatusPropType.isRequired,
    timeZone: PropTypes.string.isRequired,
    hasRouteBadges: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
    tiles: { gap: spacing.sm },
    row: { flexDirection: 'row' },
    slot: { flex: 1 },
    note: {
        flexGrow: 1,
        justifyContent: 'center',
        minHeight: ARRIVAL_TILE_HEIGHT,
        padding: spacing.md,
        borderWidth: 1,
        borderRadius: radii.button,
    },
    noteText: { textAlign: 'center' },
});
