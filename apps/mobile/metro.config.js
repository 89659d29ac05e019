const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The API URL is inlined during transformation, so a cached module would keep the previous URL.
config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
