import { createFakeClipboardService } from './fakeClipboardService';
import { createFakeContactsService } from './fakeContactsService';
import { createFakeFileCacheService } from './fakeFileCacheService';
import { createFakeHapticsService } from './fakeHapticsService';
import { createFakeKeepAwakeService } from './fakeKeepAwakeService';
import { createFakeLinkingService } from './fakeLinkingService';
import { createFakeLocaleService } from './fakeLocaleService';
import { createFakeLocationService } from './fakeLocationService';
import { FakeMapCanvas } from './FakeMapCanvas';
import { createFakeNetworkService } from './fakeNetworkService';
import { createFakePushService } from './fakePushService';
import { createFakeReminderService } from './fakeReminderService';
import { createFakeSharingService } from './fakeSharingService';
import { createFakeSpeechService } from './fakeSpeechService';
import { createFakeStorageService } from './fakeStorageService';

// A loopback address that msw intercepts in tests.
export const TEST_API_URL = 'http://localhost:5999';

/** Returns a fake for each entry of `createDeviceServices`. */
export function createFakeServices(overrides = {}) {
    return {
        apiUrl: TEST_API_URL,
        clipboard: createFakeClipboardService(),
        contacts: createFakeContactsService(),
        fileCache: createFakeFileCacheService(),
        haptics: createFakeHapticsService(),
        keepAwake: createFakeKeepAwakeService(),
        linking: createFakeLinkingService(),
        locale: createFakeLocaleService(),
        location: createFakeLocationService(),
        MapCanvas: FakeMapCanvas,
        network: createFakeNetworkService(),
        push: createFakePushService(),
        reminders: createFakeReminderService(),
        secureStorage: createFakeStorageService(),
        sharing: createFakeSharingService(),
        speech: createFakeSpeechService(),
        storage: createFakeStorageService(),
        ...overrides,
    };
}
