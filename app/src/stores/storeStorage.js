import { parseJsonOrNull } from '../lib/json';

export const STORE_KEY_PREFIX = 'store:';

let storageService = null;
let textsByKey = new Map();
const writeFailureListeners = new Set();

/**
 * The storage of zustand's `persist`. Reads come from the values loaded at start-up, so a store
 * whose module is imported later still has its state before its first use.
 */
export const storeStorage = {
    getItem: key => parseJsonOrNull(textsByKey.get(key)),
    setItem: (key, value) =>
        storageService
            ?.setItem(key, JSON.stringify(value))
            .catch(error => writeFailureListeners.forEach(listener => listener(error))),
};

export async function connectStoreStorage(storage) {
    textsByKey = new Map(await storage.getItemsByPrefix(STORE_KEY_PREFIX));
    storageService = storage;
}

export function subscribeToWriteFailures(listener) {
    writeFailureListeners.add(listener);
    return () => writeFailureListeners.delete(listener);
}
