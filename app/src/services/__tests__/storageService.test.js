import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageService } from '../storageService';

const storage = createStorageService();

test('getItemsByPrefix returns the items with that prefix that were not removed', async () => {
    await storage.setItem('query:a', '1');
    await storage.setItem('query:b', '2');
    await storage.setItem('store:a', '3');
    await storage.removeItem('query:b');

    expect(await storage.getItemsByPrefix('query:')).toEqual([['query:a', '1']]);
});

test('getItemsByPrefix returns null for an unreadable value, and the other values', async () => {
    await storage.setItem('query:a', '1');
    await storage.setItem('query:b', '2');
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    expect(await storage.getItemsByPrefix('query:')).toEqual([
        ['query:a', null],
        ['query:b', '2'],
    ]);
});

test('getItemsByPrefix rejects when the database cannot be opened', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database Error'));

    await expect(storage.getItemsByPrefix('query:')).rejects.toThrow('Database Error');
});
