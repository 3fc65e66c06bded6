import { useContext } from 'react';

import { RuntimeContext } from '../runtime/RuntimeContext';

/** Returns the device adapters that the entry point handed in. */
export function useServices() {
    return useContext(RuntimeContext).services;
}
