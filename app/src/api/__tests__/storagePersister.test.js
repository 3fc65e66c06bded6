import { createFakeStorageService } from '../../../../dev/fakes/fakeStorageService';
import { createQueryClient } from '../queryClient';
import { MAX_ENTRY_LENGTH, MAX_TOTAL_LENGTH, startStoragePersister } from '../storagePersister';

const YEAR_MS = 365 * 24 * 3_600_000;

let storage;

beforeEach(() => {
    storage = createFakeStorageService();
});

async function startClient() {
    const queryClient = createQueryClient();
    await startStoragePersister(queryClient, storage);
    return queryClient;
}

function fetchPersistedQuery(queryClient, name, queryFn) {
    const meta = { persistence: 'storage' };
    return queryClient.prefetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0 });
}

async function getRestoredData(name) {
    return (await startClient()).getQueryData([name]);
}

test('a persisted query is restored with its update time, also a year later', async () => {
    jest.useFakeTimers({ now: 1000 });
    await fetchPersistedQuery(await startClient(), 'news', () => ['story']);
    jest.advanceTimersByTime(YEAR_MS);

    const queryClient = await startClient();
    jest.advanceTimersByTime(YEAR_MS);

    expect(queryClient.getQueryState(['news'])).toMatchObject({
        data: ['story'],
        dataUpdatedAt: 1000,
    });
});

test('a query without meta.persistence is never written', async () => {
    await (await startClient()).fetchQuery({ queryKey: ['people'], queryFn: () => ['student'] });

    expect(storage.items.size).toBe(0);
});

test('a failed refresh keeps the stored entry', async () => {
    const queryClient = await startClient();
    await fetchPersistedQuery(queryClient, 'news', () => ['story']);

    await fetchPersistedQuery(queryClient, 'news', () => Promise.reject(new Error('Status 500')));

    expect(await getRestoredData('news')).toEqual(['story']);
});

test('removing a query removes its entry', async () => {
    await fetchPersistedQuery(await startClient(), 'news', () => ['story']);

    (await startClient()).removeQueries({ queryKey: ['news'] });

    expect(storage.items.size).toBe(0);
});

test.each([
    ['truncated', '{"version":1,"que'],
    ['unreadable', null],
    ['outdated', '{"version":0,"queryKey":["events"],"data":[],"dataUpdatedAt":1}'],
])('an entry that is %s is dropped and the others are restored', async (description, text) => {
    await fetchPersistedQuery(await startClient(), 'news', () => ['story']);
    storage.items.set('query:["events"]', text);

    expect(await getRestoredData('news')).toEqual(['story']);
    expect([...storage.items.keys()]).toEqual(['query:["news"]']);
});

test('data above MAX_ENTRY_LENGTH is not written', async () => {
    await fetchPersistedQuery(await startClient(), 'map', () => 'x'.repeat(MAX_ENTRY_LENGTH));

    expect(storage.items.size).toBe(0);
});

test('exceeding MAX_TOTAL_LENGTH evicts the least recently updated entry', async () => {
    jest.useFakeTimers();
    const queryClient = await startClient();

    for (const name of ['a', 'b', 'c', 'a', 'd']) {
        jest.advanceTimersByTime(1);
        await fetchPersistedQuery(queryClient, name, () => 'x'.repeat(MAX_TOTAL_LENGTH / 4));
    }

    expect([...storage.items.keys()]).toEqual(['query:["a"]', 'query:["c"]', 'query:["d"]']);
});

test('a failed write leaves the query successful', async () => {
    storage.setItem = () => Promise.reject(new Error('Disk full'));
    const queryClient = await startClient();

    await fetchPersistedQuery(queryClient, 'news', () => ['story']);

    expect(queryClient.getQueryState(['news']).status).toBe('success');
});
