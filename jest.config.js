// Without this variable, Expo replaces fetch with a stub of its native implementation.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Name prefixes of the packages that ship untranspiled or as ES modules only.
const TRANSFORMED_PACKAGES = [
    '@expo',
    '@gorhom',
    '@open-draft',
    '@react-native',
    '@react-navigation',
    '@rnmapbox',
    '@shopify/flash-list',
    'expo',
    'react-native',
    'rettime',
    'standard-navigation',
    'until-async',
];

function buildProject(platform) {
    const caller = { name: 'metro', bundler: 'jest', platform };
    const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/app', '<rootDir>/dev'],
        testMatch: ['**/__tests__/**/*.test.js'],
        transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
        transformIgnorePatterns: [
            `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
            '/node_modules/@react-native/babel-preset/',
            '/node_modules/react-native-worklets/plugin/',
        ],
        // msw needs real microtasks. StatusBar keeps its last immediate across tests, and passing a
        // fake one to the real clearImmediate stalls Node's immediate queue.
        fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFiles: ['<rootDir>/dev/testing/nativeMocks/index.js'],
        setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    };
}

module.exports = {
    projects: [buildProject('ios'), buildProject('android')],
    // The first render of a test file also transforms its modules when the cache is cold.
    testTimeout: 120_000,
};
