const { getDefaultConfig } = require('expo/metro-config');
const { extra } = require('./app.config');

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app config, and Metro's cache would otherwise keep the previous settings.
config.cacheVersion = JSON.stringify(extra);

// In a browser a module runs when it is first used, so a launch pays only for what its first screen needs.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
