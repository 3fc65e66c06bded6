import { waitFor } from '@testing-library/react-native';

import { createFakeFileCacheService } from '../../../../dev/fakes/fakeFileCacheService';
import { startFilePersister } from '../filePersister';
import { createQueryClient } from '../queryClient';

const queryKey = ['campusMap', 'north'];

let fileCache;

async function startClientAndFetch(queryFn) {
    const queryClient = createQueryClient();
    startFilePersister(queryClient, fileCache);
    await queryClient.prefetchQuery({ queryKey, queryFn, meta: { persistence: 'file' } });
    return queryClient;
}

/** Delays file reads until the returned function is called. */
function deferFileRead() {
    const [storedText] = fileCache.files.values();
    let finishRead;
    fileCache.readText = () =>
        new Promise(resolve => {
            finishRead = () => resolve(storedText);
        });
    return async () => {
        finishRead();
        await new Promise(setImmediate);
    };
}

beforeEach(async () => {
    fileCache = createFakeFileCacheService();
    await startClientAndFetch(() => 'stored layer');
});

test('a file is restored when the request fails', async () => {
    const queryClient = await startClientAndFetch(() => Promise.reject(new Error('Offline')));

    await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('stored layer'));
});

test('a file read after a failed request keeps the error', async () => {
    const finishRead = deferFileRead();
    const queryClient = await startClientAndFetch(() => Promise.reject(new Error('Offline')));

    await finishRead();

    expect(queryClient.getQueryState(queryKey)).toMatchObject({
        data: 'stored layer',
        status: 'error',
    });
});

test('a file read after a successful request does not replace the response', async () => {
    const finishRead = deferFileRead();
    const queryClient = await startClientAndFetch(() => 'new layer');

    await finishRead();

    expect(queryClient.getQueryData(queryKey)).toBe('new layer');
});
