import AsyncStorage from '@react-native-async-storage/async-storage';

export function createStorageService() {
    return {
        /**
         * Returns `[key, text]` pairs. The text of a value that cannot be read is null. Rejects
         * when the database cannot be opened.
         */
        async getItemsByPrefix(prefix) {
            const allKeys = await AsyncStorage.getAllKeys();
            // One read per key, because one unreadable value fails a whole multiGet.
            const readItem = async key => [key, await AsyncStorage.getItem(key).catch(() => null)];
            return Promise.all(allKeys.filter(key => key.startsWith(prefix)).map(readItem));
        },
        setItem: (key, text) => AsyncStorage.setItem(key, text),
        removeItem: key => AsyncStorage.removeItem(key),
    };
}
