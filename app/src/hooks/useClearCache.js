import { useContext } from 'react';

import { RuntimeContext } from '../runtime/RuntimeContext';

/** Returns an async function that erases downloaded data and keeps the user's own. */
export function useClearCache() {
    return useContext(RuntimeContext).clearCache;
}
