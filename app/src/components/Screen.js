import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

/** The root of a screen: background, safe area, keyboard avoidance and an optional header. */
export function Screen({ title, headerActions, children }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;

    return (
        // Android needs the padding behavior too, because an edge-to-edge window does not resize.
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
        >
            {title !== undefined && (
                <View style={styles.header}>
                    {!isTabScreen && <BackButton />}
                    <View style={styles.title}>
                        {title !== '' && (
                            <AppText
                                role="heading"
                                variant="title"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                minimumFontScale={0.7}
                            >
                                {title}
                            </AppText>
                        )}
                    </View>
                    {headerActions}
                </View>
            )}
            {children}
        </KeyboardAvoidingView>
    );
}

Screen.propTypes = {
    title: PropTypes.string,
    headerActions: PropTypes.node,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: MIN_TOUCH_SIZE + spacing.sm + spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
    title: { flex: 1 },
});
