import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';

// Above this fraction of the screen's height, the buttons would cover the header.
const MAX_BOTTOM_FRACTION = 0.55;

/** Floats round buttons at the right edge of a map, above the lowest `bottom` dp. */
export function MapButtonColumn({ bottom, children }) {
    const maxBottom = useWindowDimensions().height * MAX_BOTTOM_FRACTION;
    if (bottom > maxBottom) {
        return null;
    }
    return <View style={[styles.column, { bottom: bottom + spacing.md }]}>{children}</View>;
}

MapButtonColumn.propTypes = {
    bottom: PropTypes.number.isRequired,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    column: { position: 'absolute', right: spacing.lg, gap: spacing.sm, pointerEvents: 'box-none' },
});
