import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { stylePropType } from './propTypes';
import { Touchable } from './Touchable';

export function SearchField({
    value,
    onChangeText,
    placeholder,
    isFloating = false,
    isLoading = false,
    style,
    ...inputProps
}) {
    const { colors, isDark, shadow } = useAppTheme();
    const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

    return (
        <View style={[styles.field, colorStyle, isFloating && shadow, style]}>
            {isLoading ? (
                <ActivityIndicator aria-label="Searching" color={colors.accentText} />
            ) : (
                <Icon name="search" />
            )}
            <TextInput
                role="searchbox"
                aria-label={placeholder}
                value={value}
                onChangeText={onChangeText}
                placeholder={placeholder}
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.accent}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                enterKeyHint="search"
                autoCapitalize="none"
                autoCorrect={false}
                maxFontSizeMultiplier={2}
                style={[styles.input, { color: colors.text }]}
                {...inputProps}
            />
            {value !== '' && (
                <Touchable
                    aria-label="Clear search"
                    onPress={() => onChangeText('')}
                    style={styles.clearButton}
                >
                    <Icon name="close-circle" color="textSecondary" />
                </Touchable>
            )}
        </View>
    );
}

SearchField.propTypes = {
    value: PropTypes.string.isRequired,
    onChangeText: PropTypes.func.isRequired,
    placeholder: PropTypes.string.isRequired,
    isFloating: PropTypes.bool,
    isLoading: PropTypes.bool,
    style: stylePropType,
};

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        borderWidth: 1,
        borderRadius: radii.pill,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: spacing.md,
        outlineWidth: 0,
        outlineStyle: 'solid',
        fontFamily: fontFamilies.regular,
        fontSize: 16,
    },
    clearButton: {
        alignItems: 'center',
        justifyContent: 'center',
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
    },
});
