import { z } from 'zod';

import { createFakeStorageService } from '../../../../dev/fakes/fakeStorageService';
import { createPersistedStore, loadPersistedStores } from '../createPersistedStore';
import { zStoredList } from '../storedList';

const STORE_DEFINITION = {
    name: 'notes',
    version: 2,
    schema: z.object({ notes: zStoredList(z.string()), isSorted: z.boolean().catch(false) }),
    migrate: state => ({ notes: state.noteText.split(',') }),
    createActions: set => ({ addNote: note => set(({ notes }) => ({ notes: [...notes, note] })) }),
};
const useNoteStore = createPersistedStore(STORE_DEFINITION);

const serializeState = (state, version = 2) => JSON.stringify({ state, version });

async function loadStorage(textsByKey) {
    const storage = createFakeStorageService();
    Object.entries(textsByKey).forEach(([key, text]) => storage.items.set(key, text));
    await loadPersistedStores(storage);
    return storage;
}

test('a store has its initial values on a fresh install, and writes nothing', async () => {
    const storage = await loadStorage({});

    expect(useNoteStore.getState()).toMatchObject({ notes: [], isSorted: false });
    expect(storage.items.size).toBe(0);
});

test('an action saves the schema fields with the version', async () => {
    const storage = await loadStorage({});

    useNoteStore.getState().addNote('a');

    expect(storage.items.get('store:notes')).toBe(
        serializeState({ notes: ['a'], isSorted: false }),
    );
});

test('a store created after loading has its stored state at once', async () => {
    await loadStorage({ 'store:lateNotes': serializeState({ notes: ['a'] }) });

    const useLateStore = createPersistedStore({ ...STORE_DEFINITION, name: 'lateNotes' });

    expect(useLateStore.getState().notes).toEqual(['a']);
});

test('a state of an older version is migrated', async () => {
    await loadStorage({ 'store:notes': serializeState({ noteText: 'a,b' }, 1) });

    expect(useNoteStore.getState().notes).toEqual(['a', 'b']);
});

test('an invalid field is reset and the other fields are kept', async () => {
    await loadStorage({ 'store:notes': serializeState({ notes: ['a'], isSorted: 'yes' }) });

    expect(useNoteStore.getState()).toMatchObject({ notes: ['a'], isSorted: false });
});

test('an invalid list item is dropped and the other items are kept', async () => {
    await loadStorage({ 'store:notes': serializeState({ notes: ['a', 7, null, 'b'] }) });

    expect(useNoteStore.getState().notes).toEqual(['a', 'b']);
});

test.each(['{"state":', '[]', '{"state":7}', null])(
    'the stored value %p neither affects nor overwrites another store',
    async text => {
        const textsByKey = {
            'store:settings': text,
            'store:notes': serializeState({ notes: ['a'] }),
        };
        const useBrokenStore = createPersistedStore({ ...STORE_DEFINITION, name: 'settings' });

        const storage = await loadStorage(textsByKey);

        expect(useBrokenStore.getState().notes).toEqual([]);
        expect(useNoteStore.getState().notes).toEqual(['a']);
        expect(Object.fromEntries(storage.items)).toEqual(textsByKey);
    },
);
