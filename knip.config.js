module.exports = {
    ignore: ['app/src/api/generated/**', 'server/**'],
    ignoreIssues: {
        // Dev tooling imports the app's own dependencies, which app/package.json lists once.
        'dev/**': ['unlisted'],
        'scripts/updateEmergencyBundle.mjs': ['unlisted'],
        // Knip's Expo plugin assumes expo-updates, and its Jest plugin resolves from the root only.
        'app/app.config.js': ['unlisted'],
        'jest.config.js': ['unresolved'],
    },
    ignoreBinaries: [/\.venv/],
    workspaces: {
        '.': {
            entry: ['dev/**/__tests__/*.test.js', 'e2e/*.js', 'e2e/scenarios/*.js', 'scripts/*'],
            ignoreDependencies: ['@babel/core', 'babel-preset-expo'],
        },
        app: { entry: ['metro.config.js', '**/__tests__/**/*.test.js'] },
        // campus-guide-app is listed so that Expo links the app's native modules.
        'dev/phone': { entry: ['metro.config.js'], ignoreDependencies: ['campus-guide-app'] },
        'dev/web': { entry: ['metro.config.js'] },
    },
};
