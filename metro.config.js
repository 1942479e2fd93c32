const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false, injectReleaseForWeb: false });

// The browser's fonts and QR decoder are served with the app rather than from a CDN.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
