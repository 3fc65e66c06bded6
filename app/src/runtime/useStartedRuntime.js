import { useEffect, useState } from 'react';

import { startRuntime } from './startRuntime';

/** Returns the runtime for `services`, or null while the persisted state is loading. */
export function useStartedRuntime(services) {
    const [runtime, setRuntime] = useState(null);
    useEffect(() => {
        const runtimePromise = startRuntime(services);
        runtimePromise.then(setRuntime);
        return () => {
            runtimePromise.then(startedRuntime => startedRuntime.stop());
        };
    }, [services]);
    return runtime;
}
