import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';

/**
 * Calls `onBack` in place of the default action of Android's back button, while `onBack` is
 * defined and the screen is focused.
 */
export function useAndroidBack(onBack) {
    const isScreenFocused = useIsScreenFocused();

    useEffect(() => {
        if (!onBack || !isScreenFocused || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack, isScreenFocused]);
}
