import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of the default action of Android's back button, unless it is undefined. */
export function useAndroidBack(onBack) {
    useEffect(() => {
        if (!onBack || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}
