const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** Returns the Metro configuration of the Expo project at `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // An export inlines the EXPO_PUBLIC_* values, but Metro's cache key does not include them.
  if (process.env.NODE_ENV === 'production') {
    const settings = Object.entries(process.env).filter(([name]) =>
      name.startsWith('EXPO_PUBLIC_'),
    );
    config.cacheVersion = JSON.stringify([config.cacheVersion, settings.sort()]);
  }
  config.watchFolders = [repositoryRoot];
  config.resolver.assetExts.push('pmtiles');
  config.resolver.blockList = [
    config.resolver.blockList,
    /\/\.(venv|data|mypy_cache)(\/|$)/,
  ].flat();
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'src/app/styles/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
