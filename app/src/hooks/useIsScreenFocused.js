import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but returns true outside a screen, for example in a portal. */
export function useIsScreenFocused() {
    const navigation = useContext(NavigationContext);
    const subscribeToFocus = useCallback(
        listener => {
            const unsubscribeFromFocus = navigation?.addListener('focus', listener);
            const unsubscribeFromBlur = navigation?.addListener('blur', listener);
            return () => {
                unsubscribeFromFocus?.();
                unsubscribeFromBlur?.();
            };
        },
        [navigation],
    );
    return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
