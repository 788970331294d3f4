#!/bin/sh
# Only Debug builds may use HTTP, to reach Metro and the dev API on the local network.
set -eu

if [ "$CONFIGURATION" != Debug ]; then
  /usr/libexec/PlistBuddy \
    -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
