import PropTypes from 'prop-types';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalPortal } from './ModalPortal';

export function AppDialog({
    isVisible,
    title,
    message,
    children,
    onClose,
    cancelLabel = 'Cancel',
    confirmLabel,
    onConfirm,
    isDestructive = false,
}) {
    const { colors } = useAppTheme();
    if (!isVisible) {
        return null;
    }

    return (
        <ModalPortal>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={styles.fill}>
                    <Dialog
                        visible
                        onDismiss={onClose}
                        style={[styles.dialog, { backgroundColor: colors.surface }]}
                    >
                        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                contentContainerStyle={styles.content}
                            >
                                <AppText role="heading" variant="heading">
                                    {title}
                                </AppText>
                                {message ? (
                                    <AppText color="textSecondary">{message}</AppText>
                                ) : null}
                                {children}
                                <View style={styles.actions}>
                                    <Button
                                        variant="secondary"
                                        label={cancelLabel}
                                        onPress={onClose}
                                        style={styles.action}
                                    />
                                    {confirmLabel && (
                                        <Button
                                            variant={isDestructive ? 'danger' : 'primary'}
                                            label={confirmLabel}
                                            onPress={onConfirm}
                                            style={styles.action}
                                        />
                                    )}
                                </View>
                            </ScrollView>
                        </View>
                    </Dialog>
                </View>
            </KeyboardAvoidingView>
        </ModalPortal>
    );
}

AppDialog.propTypes = {
    isVisible: PropTypes.bool.isRequired,
    title: PropTypes.string.isRequired,
    message: PropTypes.string,
    children: PropTypes.node,
    onClose: PropTypes.func.isRequired,
    cancelLabel: PropTypes.string,
    confirmLabel: PropTypes.string,
    onConfirm: PropTypes.func,
    isDestructive: PropTypes.bool,
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    dialog: {
        maxHeight: '90%',
        marginHorizontal: spacing.xl,
        marginVertical: 0,
        borderRadius: radii.sheet,
    },
    body: { flexShrink: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
    action: { flexGrow: 1, maxWidth: '100%' },
});
