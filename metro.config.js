require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');

const { parseApiBaseUrl } = require('./src/services/device/api-base-url.ts');

const config = getDefaultConfig(__dirname);

if (process.env.NODE_ENV === 'production') {
  // Parsing fails a release build whose address is not HTTPS. The address is inlined into cached
  // transforms, so it must be part of the cache key, or a build could ship an earlier one.
  config.cacheVersion = parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, true);
}

module.exports = config;
