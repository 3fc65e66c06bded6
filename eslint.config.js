const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**'];

// Modules that need a fake outside a phone, so only services/ may import them.
const DEVICE_MODULES = [
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@rnmapbox/maps',
    'expo-clipboard',
    'expo-contacts',
    'expo-device',
    'expo-file-system',
    'expo-haptics',
    'expo-intent-launcher',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'expo-speech',
].map(name => ({ name, message: 'Use its adapter through useServices().' }));

// For each directory of app/src, the directories that it must not import.
const FORBIDDEN_DEPENDENCIES = {
    screens: ['api', 'runtime', 'services', 'stores'],
    components: ['api', 'runtime', 'screens', 'services', 'stores'],
    hooks: ['screens', 'services'],
    api: ['components', 'hooks', 'runtime', 'screens', 'services', 'stores'],
    stores: ['components', 'hooks', 'runtime', 'screens', 'services'],
    services: ['api', 'hooks', 'runtime', 'screens', 'stores'],
    lib: ['api', 'components', 'hooks', 'runtime', 'screens', 'services', 'stores'],
};

const restrictedZones = [
    { target: './app', from: ['./dev', './e2e'], message: 'Shipped code imports no dev tooling.' },
    ...Object.entries(FORBIDDEN_DEPENDENCIES).map(([directory, dependencies]) => ({
        target: `./app/src/${directory}`,
        from: dependencies.map(dependency => `./app/src/${dependency}`),
        message: 'See the dependency rules in docs/app-architecture.md.',
    })),
];

module.exports = defineConfig([
    globalIgnores([
        '**/.expo/',
        '**/android/',
        '**/dist/',
        '**/ios/',
        'app/src/api/generated/',
        'playwright-report/',
        'server/.venv/',
    ]),
    expoConfig,
    {
        rules: {
            eqeqeq: 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'react/prop-types': 'error',
            'react/forbid-prop-types': ['error', { forbid: ['any'] }],
            // Apostrophes in user-facing text need no escaping in React Native.
            'react/no-unescaped-entities': 'off',
            // These rules parse every imported package, which is slow and fails on Flow syntax.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['app/**/*.js'],
        ignores: TEST_FILES,
        rules: {
            'no-console': 'error',
            'import/no-restricted-paths': [
                'error',
                { basePath: __dirname, zones: restrictedZones },
            ],
            'no-restricted-imports': ['error', { paths: DEVICE_MODULES }],
            'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
                    message: 'Shipped code has no browser branch; hand a fake in from dev/web.',
                },
            ],
        },
    },
    {
        files: ['app/src/services/**/*.js'],
        rules: { 'no-restricted-imports': 'off' },
    },
    {
        files: ['app/src/lib/*.js'],
        rules: {
            'no-restricted-imports': [
                'error',
                { paths: [...DEVICE_MODULES, 'react', 'react-native'] },
            ],
        },
    },
    {
        files: TEST_FILES,
        languageOptions: { globals: globals.jest },
    },
    {
        files: [
            '**/*.config.js',
            'app/createMetroConfig.js',
            'dev/metroConfig.js',
            'e2e/**',
            'scripts/**',
            'server/**',
        ],
        languageOptions: { globals: globals.node },
    },
    {
        // Valhalla is installed only by those who run the routing benchmark.
        files: ['server/benchmarks/valhalla/**'],
        rules: { 'import/no-unresolved': ['error', { ignore: ['^@valhallajs/'] }] },
    },
]);
