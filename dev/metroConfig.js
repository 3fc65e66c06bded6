const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Expo's defaults, plus the shared directories that are not workspaces and so are not watched. */
exports.createDevMetroConfig = projectDirectory => {
    const config = getDefaultConfig(projectDirectory);
    const sharedDirectories = ['controls', 'fakes'].map(name => path.join(__dirname, name));
    return { ...config, watchFolders: [...config.watchFolders, ...sharedDirectories] };
};
