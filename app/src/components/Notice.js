import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { TONE_TOKENS } from '../theme/tones';
import { useThemeColor } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { stylePropType, tonePropType } from './propTypes';
import { TextLink } from './TextLink';

/** A status bar above content, such as the offline bar. */
export function Notice({ icon, message, tone = 'accent', actionLabel, onActionPress, style }) {
    const { foreground, background } = TONE_TOKENS[tone];
    const isInverse = tone === 'inverse';

    return (
        <View
            role="status"
            aria-live="polite"
            style={[styles.notice, { backgroundColor: useThemeColor(background) }, style]}
        >
            {icon && <Icon name={icon} size={18} color={foreground} />}
            <AppText
                variant="secondary"
                color={isInverse ? foreground : 'text'}
                style={styles.message}
            >
                {message}
            </AppText>
            {actionLabel && (
                <TextLink
                    role="button"
                    label={actionLabel}
                    color={isInverse ? 'accent' : foreground}
                    onPress={onActionPress}
                    style={styles.action}
                />
            )}
        </View>
    );
}

Notice.propTypes = {
    icon: PropTypes.string,
    message: PropTypes.string.isRequired,
    tone: tonePropType,
    actionLabel: PropTypes.string,
    onActionPress: PropTypes.func,
    style: stylePropType,
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.md,
    },
    message: { flex: 1, paddingVertical: spacing.sm },
    action: { alignItems: 'flex-end', maxWidth: '40%' },
});
