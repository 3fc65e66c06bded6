import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { TONE_TOKENS } from '../theme/tones';
import { AppText } from './AppText';
import { ControlSurface } from './ControlSurface';
import { Icon } from './Icon';
import { tonePropType } from './propTypes';

export function RoundButton({
    icon,
    tone,
    caption,
    isSelected = false,
    disabled = false,
    ...surfaceProps
}) {
    const iconColor = tone ? TONE_TOKENS[tone].foreground : 'text';
    const button = (
        <ControlSurface
            fill={isSelected ? 'accent' : 'surface'}
            borderRadius={radii.pill}
            contentStyle={caption ? styles.largeContent : undefined}
            disabled={disabled}
            isDimmed={disabled}
            {...surfaceProps}
        >
            <Icon name={icon} size={22} color={isSelected ? 'onAccent' : iconColor} />
        </ControlSurface>
    );
    if (!caption) {
        return button;
    }
    return (
        <View style={styles.captioned}>
            {button}
            <AppText aria-hidden variant="secondaryStrong" style={styles.caption}>
                {caption}
            </AppText>
        </View>
    );
}

RoundButton.propTypes = {
    icon: PropTypes.string.isRequired,
    'aria-label': PropTypes.string.isRequired,
    tone: tonePropType,
    caption: PropTypes.string,
    isSelected: PropTypes.bool,
    disabled: PropTypes.bool,
};

const styles = StyleSheet.create({
    largeContent: { width: 56, height: 56 },
    captioned: { alignItems: 'center', gap: spacing.xs },
    caption: { textAlign: 'center' },
});
