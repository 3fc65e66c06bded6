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
    try {
        textsByKey = new Map(await storage.getItemsByPrefix(STORE_KEY_PREFIX));
        storageService = storage;
    } catch (error) {
        // The stores start empty, so any write would replace records that the next launch can read.
        textsByKey = new Map();
        storageService = { setItem: () => Promise.reject(error) };
    }
}

export function subscribeToWriteFailures(listener) {
    writeFailureListeners.add(listener);
    return () => writeFailureListeners.delete(listener);
}
