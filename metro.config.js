const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the URL, so a cached transform is stale when it changes.
  cacheVersion: process.env.WIRD_SERVER_URL ?? '',
});
