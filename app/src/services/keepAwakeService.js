import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'guidance';

export function createKeepAwakeService() {
    return {
        activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
        deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
    };
}
