#!/bin/sh
# Bundles the app for iOS and Android and generates their native projects. The
# prebuild rewrites package.json, so it runs on a copy and the tree stays clean.
set -eu
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 CI=1

mkdir -p .expo
scratch=$(mktemp -d "$PWD/.expo/phones.XXXXXX")
trap 'rm -rf "$scratch"' EXIT

# Hermes's compiler is not published for Linux on Arm.
[ "$(uname -sm)" = 'Linux aarch64' ] && bytecode=--no-bytecode
expo export --platform ios --platform android --output-dir "$scratch/bundles" ${bytecode:-}

cp -R app.config.ts firebase-files.js package.json assets "$scratch"
expo prebuild --no-install "$scratch"
