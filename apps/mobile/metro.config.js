const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings, selectBundleSettings } = require('./build-settings/readBuildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines the settings, so a change must invalidate the cached modules.
  cacheVersion: JSON.stringify(selectBundleSettings(readBuildSettings())),
});
