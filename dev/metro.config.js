const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview has no sources or dependencies of its own: both are in the parent directory.
config.watchFolders = ['../src', '../node_modules'].map((directory) =>
  path.resolve(__dirname, directory),
);

// An export inlines the address into cached transforms, so it must be part of the cache key.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? config.cacheVersion;

module.exports = config;
