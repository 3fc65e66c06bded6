import { NavigationContext } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { ModalPortal } from './ModalPortal';
import { RoundButton } from './RoundButton';
import { SheetFrame } from './SheetFrame';
import { useAndroidBack } from './useAndroidBack';

const FADE_DURATION_MS = 150;

export function ModalSheet({ isVisible, onClose, title, children }) {
    const { colors } = useAppTheme();
    // Portal content renders outside the navigator, so the screen's context is provided again.
    const navigation = useContext(NavigationContext);
    useAndroidBack(isVisible ? onClose : undefined);
    if (!isVisible) {
        return null;
    }

    return (
        <ModalPortal>
            <Animated.View
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onClose}
                entering={FadeIn.duration(FADE_DURATION_MS)}
                exiting={FadeOut.duration(FADE_DURATION_MS)}
                style={StyleSheet.absoluteFill}
            >
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={onClose}
                    style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
                />
                <SheetFrame enablePanDownToClose onClose={onClose}>
                    <View style={styles.header}>
                        <AppText role="heading" variant="heading" style={styles.title}>
                            {title}
                        </AppText>
                        <RoundButton icon="close" aria-label="Close" onPress={onClose} />
                    </View>
                    <NavigationContext.Provider value={navigation}>
                        {children}
                    </NavigationContext.Provider>
                </SheetFrame>
            </Animated.View>
        </ModalPortal>
    );
}

ModalSheet.propTypes = {
    isVisible: PropTypes.bool.isRequired,
    onClose: PropTypes.func.isRequired,
    title: PropTypes.string.isRequired,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
