#!/bin/sh
# A file in the Resources phase must exist, and GoogleService-Info.plist is optional.
set -eu

source_file="$PROJECT_DIR/GoogleService-Info.plist"
output_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_file" ]; then
  cp "$source_file" "$output_file"
else
  rm -f "$output_file"
  echo "note: $source_file is missing, so Crashlytics is disabled."
fi
