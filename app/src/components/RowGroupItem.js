import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { Divider } from './Divider';

/** One segment of a grouped card. Virtualized lists use it directly, in place of RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }) {
    const { colors } = useAppTheme();

    return (
        <View
            style={[
                styles.item,
                { backgroundColor: colors.surface, borderColor: colors.border },
                isFirst && styles.first,
                isLast && styles.last,
            ]}
        >
            {!isFirst && <Divider style={styles.divider} />}
            {children}
        </View>
    );
}

RowGroupItem.propTypes = {
    isFirst: PropTypes.bool.isRequired,
    isLast: PropTypes.bool.isRequired,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    item: { borderLeftWidth: 1, borderRightWidth: 1 },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
    divider: { marginHorizontal: spacing.lg },
});
