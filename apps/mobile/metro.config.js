const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The API URL is inlined during transformation, so a cached module would keep the previous URL.
config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL}`;

// Paper loads this icon set as an optional dependency. The app passes Paper only Ionicons, so
// excluding it saves a 1.3 MB font and its glyph map.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/);

// @hookform/resolvers requires react-hook-form as CommonJS. Without this, the app's imports would
// add the ES module build as a second copy.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
