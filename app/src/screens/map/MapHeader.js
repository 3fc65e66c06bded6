import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

/** Floats `children` over the top of a map, below the status bar. */
export function MapHeader({ onHeightChange, children }) {
    const paddingTop = useSafeAreaInsets().top + spacing.sm;

    return (
        <View
            onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
            style={[styles.header, { paddingTop }]}
        >
            {children}
        </View>
    );
}

MapHeader.propTypes = {
    onHeightChange: PropTypes.func,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    header: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
