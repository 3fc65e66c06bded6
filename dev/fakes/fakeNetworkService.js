/** After `setOnline(false)`, requests fail as they do on a device with no connection. */
export function createFakeNetworkService() {
    let isOnline = true;
    const listeners = new Set();
    return {
        async fetch(url, init) {
            if (!isOnline) {
                throw new TypeError('Network request failed');
            }
            return fetch(url, init);
        },
        subscribe(listener) {
            listeners.add(listener);
            listener(isOnline);
            return () => listeners.delete(listener);
        },
        setOnline(nextIsOnline) {
            isOnline = nextIsOnline;
            listeners.forEach(listener => listener(isOnline));
        },
    };
}
