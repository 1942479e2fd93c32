#!/bin/bash
# Xcode's bundling phase. A release embeds index.js; a debug build loads whatever Metro serves.
set -e
cd "$PROJECT_DIR"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
elif ! /bin/bash scripts/env-xcconfig.sh | grep -qxF "SITE_HOST = $SITE_HOST"; then
  echo "error: Set SITE_URL in .env (see .env.example), then run pod install again." >&2
  exit 1
fi

PROJECT_ROOT="$(cd .. && pwd)"
ENTRY_FILE="$PROJECT_ROOT/index.js"
# metro.config.js extends Expo's, which only Expo's command line sets up fully.
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT ENTRY_FILE CLI_PATH BUNDLE_COMMAND=export:embed

/bin/bash "$PROJECT_ROOT/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" \
  "$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
