const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const resolveFromRoot = (relativePath) => path.resolve(__dirname, '..', relativePath);

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map(resolveFromRoot);
config.resolver.nodeModulesPaths = [resolveFromRoot('node_modules')];
// On a two-core machine the default is one worker.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = withNativeWind(config, {
  input: resolveFromRoot('src/global.css'),
  configPath: resolveFromRoot('tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
