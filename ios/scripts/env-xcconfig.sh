#!/bin/bash
# Prints the build settings that come from .env (or from ENVFILE, as react-native-config does).
set -e
cd "$(dirname "$0")/../.."
env_file="${ENVFILE:-.env}"
[ -f "$env_file" ] || exit 0

tr -d "\"'\r " <"$env_file" | sed -En \
  -e 's#^(export)?SITE_URL=https?://([^/:]+).*#SITE_HOST = \2#p' \
  -e 's#^(export)?APPLE_TEAM_ID=([A-Z0-9]+).*#APPLE_TEAM_ID = \2#p'
