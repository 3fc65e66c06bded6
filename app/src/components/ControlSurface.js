import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AccentFill } from './AccentFill';
import { stylePropType } from './propTypes';

/**
 * The pressable base of Button, Chip and RoundButton. It wraps Paper's TouchableRipple because
 * Paper's own Button and Chip truncate their labels at large font scales and cannot show a gradient.
 */
export function ControlSurface({
    fill,
    borderRadius,
    isFloating = false,
    isDimmed = false,
    style,
    contentStyle,
    children,
    ...touchableProps
}) {
    const { colors, shadow } = useAppTheme();
    const borderColor = isFloating ? colors.floatingBorder : colors.border;
    const fillStyles = {
        accent: { backgroundColor: colors.accent },
        surface: { backgroundColor: colors.surface, borderColor, borderWidth: 1 },
    };

    return (
        <View style={[{ borderRadius }, isFloating && shadow, isDimmed && styles.dimmed, style]}>
            <View style={[styles.background, { borderRadius }, fillStyles[fill]]}>
                {fill === 'accent' && <AccentFill />}
            </View>
            <TouchableRipple
                role="button"
                borderless
                style={[styles.touchable, { borderRadius }]}
                {...touchableProps}
            >
                <View style={[styles.content, contentStyle]}>{children}</View>
            </TouchableRipple>
        </View>
    );
}

ControlSurface.propTypes = {
    fill: PropTypes.oneOf(['accent', 'surface', 'none']).isRequired,
    borderRadius: PropTypes.number.isRequired,
    isFloating: PropTypes.bool,
    isDimmed: PropTypes.bool,
    style: stylePropType,
    contentStyle: stylePropType,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    background: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
    touchable: { flexGrow: 1, justifyContent: 'center' },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
    },
    dimmed: { opacity: 0.45 },
});
