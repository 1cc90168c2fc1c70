const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Cargo's build directory has enough files to exhaust the file watcher.
config.resolver.blockList.push(/server[\\/]target[\\/]/);

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
