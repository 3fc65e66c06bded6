/** In-memory storage. Tests read and seed it through `items`. */
export function createFakeStorageService() {
    const items = new Map();
    return {
        items,
        getItemsByPrefix: async prefix => [...items].filter(([key]) => key.startsWith(prefix)),
        getItem: async key => items.get(key) ?? null,
        async setItem(key, text) {
            items.set(key, text);
        },
        async removeItem(key) {
            items.delete(key);
        },
    };
}
