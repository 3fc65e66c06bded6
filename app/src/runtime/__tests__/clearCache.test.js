import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildAuthSession } from '../../../../dev/testing/authSession';
import { seedStorage } from '../../../../dev/testing/seedStorage';
import { startRuntime } from '../startRuntime';

let services;
let runtime;
let userItems;

beforeEach(async () => {
    services = createFakeServices();
    await seedStorage(services, {
        authSession: buildAuthSession(),
        stores: { userRecords: { ids: ['north-lib'] } },
    });
    userItems = new Map(services.storage.items);
    runtime = await startRuntime(services);
    for (const persistence of ['storage', 'file']) {
        await runtime.queryClient.fetchQuery({
            queryKey: [persistence],
            queryFn: () => 'downloaded',
            meta: { persistence },
        });
    }
});

afterEach(() => runtime.stop());

test('clearCache erases downloaded data from memory, storage and files', async () => {
    await runtime.clearCache();

    expect(runtime.queryClient.getQueryData(['storage'])).toBeUndefined();
    expect([...services.storage.items.values()].join()).not.toContain('downloaded');
    expect(services.fileCache.files.size).toBe(0);
});

test('clearCache keeps every store and the sign-in', async () => {
    await runtime.clearCache();

    expect([...services.storage.items.keys()]).toEqual([...userItems.keys()]);
    expect(runtime.authSessionManager.getAccessToken()).toBe(buildAuthSession().accessToken);
});
