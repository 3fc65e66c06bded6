import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { formatHours } from '../../lib/hours';
import { spacing } from '../../theme/tokens';
import { DirectionsButton } from '../directions/DirectionsButton';
import { IconText } from '../map/IconText';
import { parkingLotPropType } from '../map/mapPropTypes';

/** A lot's details and its walk button. `children` are further buttons. */
export function ParkingLotSummary({ parkingLot, walkLabel, closeButton, children }) {
    const { id, name, permitTypes, hours, visitorInfo } = parkingLot;

    return (
        <View style={styles.summary}>
            <View style={styles.titleRow}>
                <IconTile icon="car-outline" tone="guidance" />
                <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
                    {name}
                </AppText>
                {closeButton}
            </View>
            {permitTypes.length > 0 && (
                <View role="group" aria-label="Permits" style={styles.wrappingRow}>
                    {permitTypes.map(permitType => (
                        <Badge key={permitType} label={permitType} tone="guidance" />
                    ))}
                </View>
            )}
            <View style={styles.details}>
                <IconText icon="time-outline" text={formatHours(hours)} />
                <IconText icon="card-outline" text={visitorInfo} />
            </View>
            <View style={styles.wrappingRow}>
                {children}
                <DirectionsButton
                    destination={{ parkingLotId: id }}
                    label={walkLabel}
                    icon="walk"
                    aria-label={`${walkLabel}: ${name}`}
                    style={styles.walkButton}
                />
            </View>
        </View>
    );
}

ParkingLotSummary.propTypes = {
    parkingLot: parkingLotPropType.isRequired,
    walkLabel: PropTypes.string.isRequired,
    closeButton: PropTypes.element,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    summary: { gap: spacing.md },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    details: { gap: spacing.xs },
    walkButton: { flexGrow: 1 },
});
