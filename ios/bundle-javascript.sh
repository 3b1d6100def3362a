#!/bin/bash
# Xcode build phase. Release builds embed index.js; debug builds load dev/index.js from Metro.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

export PROJECT_ROOT="$SRCROOT/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND="export:embed"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

if [[ "$CONFIGURATION" = *Debug* ]]; then
  # React Native's script still runs: it records Metro's address for a phone on the same network.
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/scripts/checkReleaseConfig.js"
fi

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
