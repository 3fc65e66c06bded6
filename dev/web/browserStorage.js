/** A storage service on localStorage, so that the preview keeps its state across reloads. */
export function createBrowserStorageService(namespace) {
    return {
        getItemsByPrefix: async prefix =>
            Object.entries(localStorage)
                .filter(([key]) => key.startsWith(namespace + prefix))
                .map(([key, text]) => [key.slice(namespace.length), text]),
        getItem: async key => localStorage.getItem(namespace + key),
        setItem: async (key, text) => localStorage.setItem(namespace + key, text),
        removeItem: async key => localStorage.removeItem(namespace + key),
    };
}

const FILE_CACHE_NAME = 'file-cache';

const buildCacheUrl = key => `/${FILE_CACHE_NAME}/${encodeURIComponent(key)}`;

/** A file cache service on the Cache API, whose quota is larger than localStorage's. */
export function createBrowserFileCacheService() {
    return {
        async readText(key) {
            const response = await caches.match(buildCacheUrl(key));
            return response ? response.text() : null;
        },
        async writeText(key, text) {
            const cache = await caches.open(FILE_CACHE_NAME);
            await cache.put(buildCacheUrl(key), new Response(text));
        },
        clear: () => caches.delete(FILE_CACHE_NAME),
    };
}
