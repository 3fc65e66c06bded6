import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Not Paths.cache, which the system may empty while the device is offline.
const getCacheDirectory = () => new Directory(Paths.document, 'query-cache');

function getCacheFile(key) {
    // Each other character becomes its code, so distinct keys get distinct, URI-safe names.
    const fileName = key.replace(/[^a-z0-9]/g, character => `_${character.charCodeAt(0)}_`);
    return new File(getCacheDirectory(), `${fileName}.json`);
}

/** Stores downloaded documents that are too large for AsyncStorage. */
export function createFileCacheService() {
    return {
        async readText(key) {
            const file = getCacheFile(key);
            return file.exists ? file.text() : null;
        },

        async writeText(key, text) {
            getCacheDirectory().create({ idempotent: true });
            getCacheFile(key).write(text);
        },

        /** Deletes the documents and the cached images. */
        async clear() {
            const directory = getCacheDirectory();
            if (directory.exists) {
                directory.delete();
            }
            await Image.clearDiskCache();
        },
    };
}
