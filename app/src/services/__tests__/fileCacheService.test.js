import { Image } from 'expo-image';

import { createFileCacheService } from '../fileCacheService';

const NORTH_KEY = '["campusMap","north/a"]';

const fileCache = createFileCacheService();
const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

afterEach(() => fileCache.clear());

test('readText returns null for a key that was never written', async () => {
    expect(await fileCache.readText(NORTH_KEY)).toBeNull();
});

test('readText returns the last text written for each key', async () => {
    await fileCache.writeText(NORTH_KEY, 'a first, longer text');
    await fileCache.writeText(NORTH_KEY, 'Søren');
    await fileCache.writeText('["campusMap","north-a"]', 'another text');

    expect(await fileCache.readText(NORTH_KEY)).toBe('Søren');
});

test('clear deletes the documents and the cached images', async () => {
    await fileCache.writeText(NORTH_KEY, 'text');

    await fileCache.clear();

    expect(await fileCache.readText(NORTH_KEY)).toBeNull();
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
