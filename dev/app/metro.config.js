const releaseConfig = require('@tokkun/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Browser tests run with the same modules as a release.
config.resolver.blockList = releaseConfig.resolver.blockList;
config.resolver.resolveRequest = releaseConfig.resolver.resolveRequest;
// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
