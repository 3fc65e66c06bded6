const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults with inline requires: a module is evaluated on first use, not at start-up. */
exports.createMetroConfig = projectDirectory => {
    const config = getDefaultConfig(projectDirectory);
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    return config;
};
