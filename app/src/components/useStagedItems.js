import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` of `items` at mount, then all of them in a low-priority render.
 * For a list that is not virtualized, so that the rows out of view do not delay its first frame.
 */
export function useStagedItems(items, initialCount) {
    const hasMounted = useDeferredValue(true, false);
    return hasMounted ? items : items.slice(0, initialCount);
}
