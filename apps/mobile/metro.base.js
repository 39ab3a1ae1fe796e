const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfigFor(expoRoot) {
  const config = getDefaultConfig(expoRoot);
  // The browser's QR reader ships with the app.
  config.resolver.assetExts.push('wasm');
  return config;
};
