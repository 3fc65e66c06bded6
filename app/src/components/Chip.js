import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { ControlSurface } from './ControlSurface';
import { Icon } from './Icon';

/** A pill. It is a checkbox when `isSelected` is set, and plain text when `onPress` is not. */
export function Chip({
    label,
    icon,
    iconColor = 'text',
    trailingIcon,
    isSelected,
    onPress,
    disabled = false,
    ...surfaceProps
}) {
    const { colors } = useAppTheme();
    const color = isSelected ? 'onAccent' : 'text';
    const content = (
        <>
            {icon && <Icon name={icon} size={16} color={isSelected ? 'onAccent' : iconColor} />}
            <AppText variant="bodyStrong" color={color} numberOfLines={2} style={styles.label}>
                {label}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
        </>
    );

    if (!onPress) {
        const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
        return <View style={[styles.content, styles.staticChip, colorStyle]}>{content}</View>;
    }
    return (
        <ControlSurface
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            fill={isSelected ? 'accent' : 'surface'}
            borderRadius={radii.pill}
            contentStyle={styles.content}
            onPress={onPress}
            disabled={disabled}
            isDimmed={disabled}
            {...surfaceProps}
        >
            {content}
        </ControlSurface>
    );
}

Chip.propTypes = {
    label: PropTypes.string.isRequired,
    icon: PropTypes.string,
    iconColor: PropTypes.string,
    trailingIcon: PropTypes.string,
    isSelected: PropTypes.bool,
    onPress: PropTypes.func,
    disabled: PropTypes.bool,
};

const styles = StyleSheet.create({
    content: { gap: 6, paddingHorizontal: 14, paddingVertical: 6 },
    staticChip: {
        flexDirection: 'row',
        alignItems: 'center',
        maxWidth: '100%',
        minHeight: spacing.xxl,
        borderWidth: 1,
        borderRadius: radii.pill,
    },
    label: { flexShrink: 1, fontSize: 14, lineHeight: 18 },
});
