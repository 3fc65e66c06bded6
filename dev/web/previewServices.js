import { createFakeServices } from '../fakes/createFakeServices';
import { createFakePushService } from '../fakes/fakePushService';
import { createBrowserFileCacheService, createBrowserStorageService } from './browserStorage';
import { PreviewMap } from './PreviewMap';

/**
 * Playwright sets `window.previewLaunchOptions` before the page loads: `apiUrl`, and
 * `configureServices(services)`, which prepares the fakes before the first render.
 */
export function createPreviewServices() {
    const { apiUrl = process.env.EXPO_PUBLIC_API_URL, configureServices } =
        window.previewLaunchOptions ?? {};
    const services = createFakeServices({
        apiUrl,
        fileCache: createBrowserFileCacheService(),
        MapCanvas: PreviewMap,
        push: createFakePushService({ apiUrl }),
        secureStorage: createBrowserStorageService('secure/'),
        storage: createBrowserStorageService('storage/'),
    });
    configureServices?.(services);
    return services;
}
