#!/bin/bash
# Xcode build phase: fails the build if .env.phone is missing or invalid for $CONFIGURATION.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Debug ]; then
  exec "$NODE_BINARY" scripts/checkPhoneConfig.mjs .env.phone
fi

configured_host=$("$NODE_BINARY" scripts/checkPhoneConfig.mjs --release .env.phone)
if [ "$configured_host" != "$SERVER_HOST" ]; then
  echo "error: SERVER_URL names $configured_host, but SERVER_HOST is $SERVER_HOST. Run 'bundle exec pod install'." >&2
  exit 1
fi
