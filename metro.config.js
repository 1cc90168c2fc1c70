const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Cargo's build directory has enough files to exhaust the file watcher.
config.resolver.blockList.push(/server[\\/]target[\\/]/);
// On a two-core machine the default is one worker.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
