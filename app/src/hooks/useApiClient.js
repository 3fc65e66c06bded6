import { useContext } from 'react';

import { RuntimeContext } from '../runtime/RuntimeContext';

/** Returns the HTTP client that query definitions take. */
export function useApiClient() {
    return useContext(RuntimeContext).apiClient;
}
