import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { endpointPropType } from './directionsPropTypes';

export function EndpointCard({ start, destination, onEdit, onSwap }) {
    const { colors, shadow } = useAppTheme();

    const renderRow = ({ role, label, endpoint, icon, color }) => (
        <Touchable
            aria-label={`${label}: ${endpoint.name}`}
            onPress={() => onEdit(role)}
            style={styles.row}
        >
            <Icon name={icon} size={18} color={color} />
            <AppText variant="rowTitle" numberOfLines={1} style={styles.fill}>
                {endpoint.name}
            </AppText>
        </Touchable>
    );

    return (
        <View
            style={[
                styles.card,
                shadow,
                { backgroundColor: colors.surface, borderColor: colors.floatingBorder },
            ]}
        >
            <View style={styles.fill}>
                {renderRow({
                    role: 'start',
                    label: 'From',
                    endpoint: start,
                    icon: 'radio-button-on',
                    color: 'guidance',
                })}
                <Divider style={styles.divider} />
                {renderRow({
                    role: 'destination',
                    label: 'To',
                    endpoint: destination,
                    icon: 'flag',
                    color: 'accentText',
                })}
            </View>
            <Touchable
                aria-label="Swap start and destination"
                onPress={onSwap}
                style={styles.swapButton}
            >
                <Icon name="swap-vertical" size={22} />
            </Touchable>
        </View>
    );
}

EndpointCard.propTypes = {
    start: endpointPropType.isRequired,
    destination: endpointPropType.isRequired,
    onEdit: PropTypes.func.isRequired,
    onSwap: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    card: { flex: 1, flexDirection: 'row', borderWidth: 1, borderRadius: radii.card },
    fill: { flex: 1 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: MIN_TOUCH_SIZE,
        paddingLeft: spacing.md,
    },
    divider: { marginLeft: 38 },
    swapButton: { alignItems: 'center', justifyContent: 'center', width: 48 },
});
