#!/bin/sh
# Builds the iOS and Android release bundles into dist/ and fails if either holds development or test code.
set -eu

# The Hermes compiler has no build for Linux on Arm.
bytecode_flag=
if [ "$(uname -sm)" = 'Linux aarch64' ]; then bytecode_flag=--no-bytecode; fi

# Without an address, index.ts only throws. Metro's cache ignores a change of address, hence --clear.
EXPO_PUBLIC_API_URL="${EXPO_PUBLIC_API_URL:-https://api.example.org}" \
  npx expo export --platform ios --platform android --source-maps --clear $bytecode_flag

npx tsx dev/checkBundleSources.ts dist/_expo/static/js/ios/*.map dist/_expo/static/js/android/*.map
