import PropTypes from 'prop-types';
import { createContext, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TOUCH_SIZE, radii, spacing, TAB_BAR_HEIGHT, typography } from '../theme/tokens';
import { ModalHost } from './ModalPortal';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

const ToastContext = createContext(null);

/** Returns `showToast(message, { actionLabel, onActionPress })`. A new toast replaces the last. */
export function useToast() {
    return useContext(ToastContext);
}

export function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);

    const showToast = useCallback((message, { actionLabel, onActionPress } = {}) => {
        const action = actionLabel && {
            label: actionLabel,
            onPress: onActionPress,
            labelStyle: typography.bodyStrong,
            contentStyle: styles.action,
        };
        setToast(previousToast => ({ id: (previousToast?.id ?? 0) + 1, message, action }));
        AccessibilityInfo.announceForAccessibility(message);
    }, []);

    // Sheets and dialogs render into this ModalHost, which keeps the toast above them.
    return (
        <ToastContext.Provider value={showToast}>
            <ModalHost>{children}</ModalHost>
            {toast && (
                <Snackbar
                    key={toast.id}
                    visible
                    action={toast.action}
                    duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
                    onDismiss={() =>
                        setToast(shownToast => (shownToast === toast ? null : shownToast))
                    }
                    accessibilityLiveRegion="none"
                    maxFontSizeMultiplier={2}
                    wrapperStyle={styles.wrapper}
                    style={styles.toast}
                >
                    {toast.message}
                </Snackbar>
            )}
        </ToastContext.Provider>
    );
}

ToastProvider.propTypes = {
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    wrapper: { bottom: TAB_BAR_HEIGHT + spacing.md },
    action: { minHeight: MIN_TOUCH_SIZE },
    toast: { marginHorizontal: spacing.lg, borderRadius: radii.button },
});
