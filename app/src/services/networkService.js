import NetInfo from '@react-native-community/netinfo';

export function createNetworkService() {
    return {
        fetch: (url, init) => fetch(url, init),

        /** Calls `listener(isOnline)` with the current state and on each change. */
        subscribe(listener) {
            // The reachability probe would call a third-party host, and its result is not used.
            NetInfo.configure({ reachabilityShouldRun: () => false });
            // isConnected is null while the state is unknown, which counts as online.
            return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
        },
    };
}
