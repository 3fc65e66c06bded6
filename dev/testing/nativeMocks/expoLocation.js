const UNDETERMINED_PERMISSION = { status: 'undetermined', granted: false, canAskAgain: true };

module.exports = {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(async () => UNDETERMINED_PERMISSION),
    requestForegroundPermissionsAsync: jest.fn(async () => UNDETERMINED_PERMISSION),
    getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
    getLastKnownPositionAsync: jest.fn(async () => null),
    watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
};
