import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/tokens';

// Below this height, the icon would push the field and its error under the keyboard.
const MIN_HEIGHT_FOR_ICON = 780;

/** The layout that both sign-in steps share. */
export function SignInStep({ icon, title, description, footnote, children }) {
    const isOnline = useIsOnline();
    const { height, fontScale } = useWindowDimensions();

    return (
        <ScreenScrollView>
            {!isOnline && (
                <Notice
                    tone="inverse"
                    icon="cloud-offline-outline"
                    message="You're offline. Connect to sign in."
                />
            )}
            {height / fontScale >= MIN_HEIGHT_FOR_ICON && (
                <View style={styles.icon}>
                    <IconTile icon={icon} size={72} isRound />
                </View>
            )}
            <View style={styles.introduction}>
                <AppText role="heading" aria-level={2} variant="heading" style={styles.centered}>
                    {title}
                </AppText>
                <AppText color="textSecondary" style={styles.centered}>
                    {description}
                </AppText>
            </View>
            {children}
            <AppText variant="secondary" style={styles.centered}>
                {footnote}
            </AppText>
        </ScreenScrollView>
    );
}

SignInStep.propTypes = {
    icon: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    description: PropTypes.string.isRequired,
    footnote: PropTypes.string.isRequired,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    icon: { alignItems: 'center' },
    introduction: { gap: spacing.xs },
    centered: { textAlign: 'center' },
});
