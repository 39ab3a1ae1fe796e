const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfigFor(expoRoot) {
  const config = getDefaultConfig(expoRoot);
  // The browser's QR reader ships with the app.
  config.resolver.assetExts.push('wasm');
  // Settings are written into the code, so a cached module would keep the last build's.
  config.cacheVersion += Object.entries(process.env)
    .filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value)
    .join();
  return config;
};
