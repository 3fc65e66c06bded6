import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getContrastColor } from '../../lib/colors';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { routeSummaryPropType } from './busPropTypes';

/** Hidden from screen readers: the row or heading beside it names the route in full. */
export function BusRouteBadge({ busRoute, isSmall = false }) {
    return (
        <View
            aria-hidden
            style={[isSmall ? styles.small : styles.regular, { backgroundColor: busRoute.color }]}
        >
            <AppText
                variant={isSmall ? 'secondaryStrong' : 'bodyStrong'}
                color={getContrastColor(busRoute.color)}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.text}
            >
                {busRoute.shortName}
            </AppText>
        </View>
    );
}

BusRouteBadge.propTypes = {
    busRoute: routeSummaryPropType.isRequired,
    isSmall: PropTypes.bool,
};

const styles = StyleSheet.create({
    regular: { minWidth: 40, maxWidth: 80, padding: 6, borderRadius: radii.sm },
    small: {
        minWidth: 32,
        maxWidth: 64,
        paddingHorizontal: spacing.xs,
        paddingVertical: 2,
        borderRadius: 6,
    },
    text: { textAlign: 'center' },
});
