let isConnected = true;
const listeners = new Set();

/** Sets what NetInfo reports. While offline, every stubbed API request fails as well. */
export function setDeviceOnline(isOnline) {
    isConnected = isOnline;
    listeners.forEach(listener => listener({ isConnected }));
}

export function isDeviceOnline() {
    return isConnected !== false;
}

export default {
    configure: jest.fn(),
    addEventListener(listener) {
        listeners.add(listener);
        listener({ isConnected });
        return () => listeners.delete(listener);
    },
};
