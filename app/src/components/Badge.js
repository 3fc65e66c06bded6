import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { TONE_TOKENS } from '../theme/tones';
import { useThemeColor } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { tonePropType } from './propTypes';

export function Badge({ label, icon, tone = 'neutral' }) {
    const { foreground, background } = TONE_TOKENS[tone];

    return (
        <View style={[styles.badge, { backgroundColor: useThemeColor(background) }]}>
            {icon && <Icon name={icon} size={14} color={foreground} />}
            <AppText variant="secondaryStrong" color={foreground} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

Badge.propTypes = {
    label: PropTypes.string.isRequired,
    icon: PropTypes.string,
    tone: tonePropType,
};

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: spacing.xs,
        maxWidth: '100%',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.button,
    },
    label: { flexShrink: 1 },
});
