import * as SecureStore from 'expo-secure-store';

import { createSecureStorageService } from '../secureStorageService';

const secureStorage = createSecureStorageService();

test('getItem returns a value until it is removed', async () => {
    await secureStorage.setItem('accessToken', 'token');
    expect(await secureStorage.getItem('accessToken')).toBe('token');

    await secureStorage.removeItem('accessToken');

    expect(await secureStorage.getItem('accessToken')).toBeNull();
});

test('setItem keeps the value on this device only', async () => {
    await secureStorage.setItem('accessToken', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('accessToken', 'token', {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
});
