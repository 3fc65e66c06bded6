const path = require('node:path');

const { createMetroConfig } = require('../app/createMetroConfig');

/** The app's configuration, plus the shared directories that are not workspaces and so are not watched. */
exports.createDevMetroConfig = projectDirectory => {
    const config = createMetroConfig(projectDirectory);
    const sharedDirectories = ['controls', 'fakes'].map(name => path.join(__dirname, name));
    return { ...config, watchFolders: [...config.watchFolders, ...sharedDirectories] };
};
