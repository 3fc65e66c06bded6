import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, typography } from '../theme/tokens';
import { useThemeColor } from '../theme/useAppTheme';
import { stylePropType } from './propTypes';

const MAX_FONT_SCALE = 2;
const MUTED_VARIANTS = ['secondary', 'label'];
const LARGE_VARIANTS = ['display', 'title'];

export function AppText({ variant = 'body', color, style, ...textProps }) {
    const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
    const textColor = useThemeColor(color ?? defaultColor);

    return (
        <Text
            maxFontSizeMultiplier={
                LARGE_VARIANTS.includes(variant) ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE
            }
            style={[styles[variant], { color: textColor }, style]}
            {...textProps}
        />
    );
}

AppText.propTypes = {
    variant: PropTypes.oneOf(Object.keys(typography)),
    color: PropTypes.string,
    style: stylePropType,
};

const styles = StyleSheet.create(typography);
