const { getDefaultConfig } = require('expo/metro-config');
const { extra } = require('./app.config');

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app config, and Metro's cache would otherwise keep the previous settings.
config.cacheVersion = JSON.stringify(extra);

module.exports = config;
