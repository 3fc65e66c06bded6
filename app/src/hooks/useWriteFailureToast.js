import { useEffect } from 'react';

import { useToast } from '../components/ToastProvider';
import { subscribeToWriteFailures } from '../stores/storeStorage';

/** Tells the user when a store could not be saved. The change stays in memory. */
export function useWriteFailureToast() {
    const showToast = useToast();
    useEffect(
        () =>
            subscribeToWriteFailures(() =>
                showToast("Couldn't save your changes. Your phone may be out of space."),
            ),
        [showToast],
    );
}
