export function createFakeFileCacheService() {
    const files = new Map();
    return {
        files,
        readText: async key => files.get(key) ?? null,
        async writeText(key, text) {
            files.set(key, text);
        },
        clear: async () => files.clear(),
    };
}
