const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
  injectReleaseForWeb: false,
});

// The browser's fonts and QR decoder are served with the app rather than from a CDN.
config.resolver.assetExts.push('wasm', 'woff2');

// A module runs when one of its named exports is first used, so a launch pays only for Home.
// Whatever must happen at launch regardless belongs in src/device/atLaunch.ts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Inlining takes an import that is given a second name for a `require`, which would bundle these packages twice.
const ALWAYS_IMPORTED = /^(@reduxjs|@sentry|@simplewebauthn|immer)\b/;
const resolveAsUsual = config.resolver.resolveRequest;
config.resolver.resolveRequest = (context, name, platform) =>
  resolveAsUsual(ALWAYS_IMPORTED.test(name) ? { ...context, isESMImport: true } : context, name, platform);

module.exports = config;
