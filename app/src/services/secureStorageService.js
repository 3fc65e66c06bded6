import * as SecureStore from 'expo-secure-store';

export function createSecureStorageService() {
    // THIS_DEVICE_ONLY keeps the values out of iOS backups.
    const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    return {
        getItem: key => SecureStore.getItemAsync(key, options),
        setItem: (key, text) => SecureStore.setItemAsync(key, text, options),
        removeItem: key => SecureStore.deleteItemAsync(key, options),
    };
}
