import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { stylePropType } from './propTypes';
import { useBottomInset } from './useBottomInset';

// The library's default background and handle have the "adjustable" role without any action.
function SheetBackground({ style }) {
    const { colors, shadow } = useAppTheme();
    return <View style={[style, styles.background, shadow, { backgroundColor: colors.surface }]} />;
}

SheetBackground.propTypes = {
    style: stylePropType,
};

function SheetHandle() {
    const { colors } = useAppTheme();
    return <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />;
}

/** The themed, scrolling bottom sheet that ModalSheet and MapSheet share. */
export function SheetFrame({ contentLabel, children, ...bottomSheetProps }) {
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomInset() + spacing.lg;

    return (
        <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + spacing.sm}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            {...bottomSheetProps}
        >
            <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <View
                    role="group"
                    aria-label={contentLabel}
                    style={[styles.content, { paddingBottom }]}
                >
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheet>
    );
}

SheetFrame.propTypes = {
    contentLabel: PropTypes.string,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    background: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        pointerEvents: 'none',
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginTop: spacing.sm,
        marginBottom: spacing.md,
        borderRadius: radii.pill,
        opacity: 0.4,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
