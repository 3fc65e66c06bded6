import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/tokens';

// Below this height, the icon would push the field and its error under the keyboard.
const MIN_HEIGHT_FOR_ICON = 740;

/** The layout that both sign-in steps share. */
export function SignInStep({ icon, title, description, children }) {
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
                <IconTile icon={icon} size={56} isRound />
            )}
            <View style={styles.introduction}>
                <AppText role="heading" aria-level={2} variant="heading">
                    {title}
                </AppText>
                <AppText color="textSecondary">{description}</AppText>
            </View>
            {children}
        </ScreenScrollView>
    );
}

SignInStep.propTypes = {
    icon: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    description: PropTypes.string.isRequired,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    introduction: { gap: spacing.xs },
});
