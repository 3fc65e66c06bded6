import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';

/**
 * Like `useIsScreenFocused`, but losing focus is a low-priority update, so the screen that opens
 * is drawn before the hidden one renders again. For pausing background work, not for visibility.
 */
export function useDeferredScreenFocus() {
    const navigation = useContext(NavigationContext);
    const [isFocused, setIsFocused] = useState(() => navigation?.isFocused() ?? true);

    useEffect(() => {
        const unsubscribeFromFocus = navigation?.addListener('focus', () => setIsFocused(true));
        const unsubscribeFromBlur = navigation?.addListener('blur', () =>
            startTransition(() => setIsFocused(false)),
        );
        return () => {
            unsubscribeFromFocus?.();
            unsubscribeFromBlur?.();
        };
    }, [navigation]);

    return isFocused;
}
