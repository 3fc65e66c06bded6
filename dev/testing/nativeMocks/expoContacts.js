module.exports = {
    Contact: { presentCreateForm: jest.fn(async () => true) },
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
};
