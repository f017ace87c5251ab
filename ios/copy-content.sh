#!/bin/bash
# Xcode build phase: builds the content and copies it into the app bundle.
set -euo pipefail

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/native/prepareBuild.ts "$CONFIGURATION"

resource_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
rm -rf "$resource_directory/data"
cp -R content/generated/assets/data "$resource_directory/data"
# iOS finds a notification's sound only in the bundle's root.
cp content/generated/assets/fonts/*.ttf content/generated/sounds/*/*.wav "$resource_directory"
