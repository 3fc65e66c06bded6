module.exports = {
    Contact: { presentCreateForm: jest.fn(async () => true) },
};
