import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = listener => focusManager.subscribe(listener);

/** Returns false while the app is in the background. */
export function useIsAppActive() {
    return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
