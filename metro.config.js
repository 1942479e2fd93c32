const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder is served with the app rather than from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
