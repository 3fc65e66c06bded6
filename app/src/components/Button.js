import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { fontFamilies, radii, spacing } from '../theme/tokens';
import { useThemeColor } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { ControlSurface } from './ControlSurface';
import { Icon } from './Icon';

const VARIANTS = {
    primary: { fill: 'accent', color: 'onAccent' },
    secondary: { fill: 'surface', color: 'text' },
    danger: { fill: 'surface', color: 'error' },
    text: { fill: 'none', color: 'accentText' },
};

export function Button({
    label,
    icon,
    variant = 'primary',
    isLoading = false,
    disabled = false,
    ...surfaceProps
}) {
    const color = useThemeColor(VARIANTS[variant].color);

    return (
        <ControlSurface
            fill={VARIANTS[variant].fill}
            borderRadius={radii.button}
            contentStyle={styles.content}
            disabled={disabled || isLoading}
            isDimmed={disabled}
            aria-busy={isLoading}
            {...surfaceProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={color} />}
            {icon && !isLoading && <Icon name={icon} color={color} />}
            <AppText variant="rowTitle" color={color} style={styles.label}>
                {label}
            </AppText>
        </ControlSurface>
    );
}

Button.propTypes = {
    label: PropTypes.string.isRequired,
    icon: PropTypes.string,
    variant: PropTypes.oneOf(Object.keys(VARIANTS)),
    isLoading: PropTypes.bool,
    disabled: PropTypes.bool,
};

const styles = StyleSheet.create({
    content: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    label: { flexShrink: 1, fontFamily: fontFamilies.bold, textAlign: 'center' },
});
