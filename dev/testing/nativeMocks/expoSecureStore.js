const items = new Map();

module.exports = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
    items,
    getItemAsync: jest.fn(async key => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, text) => {
        items.set(key, text);
    }),
    deleteItemAsync: jest.fn(async key => {
        items.delete(key);
    }),
};
