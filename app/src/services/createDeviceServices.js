import { createClipboardService } from './clipboardService';
import { createContactsService } from './contactsService';
import { createFileCacheService } from './fileCacheService';
import { createHapticsService } from './hapticsService';
import { createKeepAwakeService } from './keepAwakeService';
import { createLinkingService } from './linkingService';
import { createLocaleService } from './localeService';
import { createLocationService } from './locationService';
import { MapCanvas } from './MapCanvas';
import { createNetworkService } from './networkService';
import { createPushService } from './pushService';
import { createReminderService } from './reminderService';
import { createSecureStorageService } from './secureStorageService';
import { createSharingService } from './sharingService';
import { createSpeechService } from './speechService';
import { createStorageService } from './storageService';

export function createDeviceServices({ apiUrl }) {
    return {
        apiUrl,
        clipboard: createClipboardService(),
        contacts: createContactsService(),
        fileCache: createFileCacheService(),
        haptics: createHapticsService(),
        keepAwake: createKeepAwakeService(),
        linking: createLinkingService(),
        locale: createLocaleService(),
        location: createLocationService(),
        MapCanvas,
        network: createNetworkService(),
        push: createPushService(),
        reminders: createReminderService(),
        secureStorage: createSecureStorageService(),
        sharing: createSharingService(),
        speech: createSpeechService(),
        storage: createStorageService(),
    };
}
