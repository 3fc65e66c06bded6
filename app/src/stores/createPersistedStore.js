import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { connectStoreStorage, STORE_KEY_PREFIX, storeStorage } from './storeStorage';

const persistedStores = [];

/**
 * Creates a zustand store whose `schema` fields are saved under a storage key of its own.
 *
 * Every field of `schema` ends in `.catch(value)`, which is both its initial value and the
 * replacement for an unreadable one. `migrate(state, storedVersion)` upgrades an older state.
 */
export function createPersistedStore({
    name,
    version,
    schema,
    migrate = state => state,
    createActions,
}) {
    const parseState = state => schema.safeParse(state).data ?? schema.parse({});
    const fieldNames = Object.keys(schema.shape);
    const useStore = create(
        persist((set, get) => ({ ...parseState({}), ...createActions(set, get) }), {
            name: STORE_KEY_PREFIX + name,
            version,
            migrate,
            storage: storeStorage,
            partialize: state => Object.fromEntries(fieldNames.map(field => [field, state[field]])),
            merge: (storedState, state) => ({ ...state, ...parseState(storedState) }),
        }),
    );
    persistedStores.push(useStore);
    return useStore;
}

/** Loads the state of every persisted store from `storage`, and saves later changes to it. */
export async function loadPersistedStores(storage) {
    await connectStoreStorage(storage);
    await Promise.all(persistedStores.map(store => store.persist.rehydrate()));
}
