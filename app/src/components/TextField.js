import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { stylePropType } from './propTypes';
import { useAnnouncement } from './useAnnouncement';

export function TextField({ label, hint, errorMessage, style, ...inputProps }) {
    const { colors, isDark } = useAppTheme();
    useAnnouncement(errorMessage);

    return (
        <View style={styles.field}>
            <AppText aria-hidden variant="secondaryStrong">
                {label}
            </AppText>
            <TextInput
                mode="outlined"
                aria-label={label}
                aria-invalid={Boolean(errorMessage)}
                error={Boolean(errorMessage)}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                maxFontSizeMultiplier={2}
                outlineStyle={styles.outline}
                style={{ backgroundColor: colors.surface }}
                contentStyle={[inputProps.multiline && styles.multiline, style]}
                {...inputProps}
            />
            {errorMessage ? (
                <AppText role="alert" variant="secondaryStrong" color="error">
                    {errorMessage}
                </AppText>
            ) : null}
            {hint && !errorMessage ? <AppText variant="secondary">{hint}</AppText> : null}
        </View>
    );
}

TextField.propTypes = {
    label: PropTypes.string.isRequired,
    hint: PropTypes.string,
    errorMessage: PropTypes.string,
    style: stylePropType,
};

const styles = StyleSheet.create({
    field: { gap: 6 },
    outline: { borderRadius: radii.button },
    multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md },
});
