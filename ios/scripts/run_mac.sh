#!/usr/bin/env bash
# Builds the Mac Catalyst app and opens it. See docs/apple.md.
set -euo pipefail
cd "$(dirname "$0")/.."

if [ "$(uname)" != Darwin ]; then
  echo 'The Mac app builds only on macOS with Xcode. `npm run dev` runs the preview anywhere.' >&2
  exit 1
fi

configuration="${CONFIGURATION:-Debug}"
derived_data_directory=DerivedData
build_arguments=(
  -workspace Sheaf.xcworkspace
  -scheme Sheaf
  -configuration "$configuration"
  -destination 'platform=macOS,variant=Mac Catalyst'
  -derivedDataPath "$derived_data_directory"
)
if [ -n "${DEVELOPMENT_TEAM:-}" ]; then
  build_arguments+=(-allowProvisioningUpdates -allowProvisioningDeviceRegistration "DEVELOPMENT_TEAM=$DEVELOPMENT_TEAM")
else
  echo 'DEVELOPMENT_TEAM is not set: signing ad hoc, without iCloud.' >&2
  build_arguments+=(CODE_SIGN_STYLE=Manual CODE_SIGN_IDENTITY=- SHEAF_ENTITLEMENTS=SheafAdHoc)
fi

if ! cmp -s Podfile.lock Pods/Manifest.lock; then
  bundle install
  bundle exec pod install
fi
xcodebuild "${build_arguments[@]}" -quiet build

app_path="$derived_data_directory/Build/Products/$configuration-maccatalyst/Sheaf.app"
if [ "$configuration" = Debug ] && ! nc -z localhost 8081 2>/dev/null; then
  # A debug build loads its JavaScript from Metro, which stays in the foreground.
  (
    for _ in $(seq 60); do
      nc -z localhost 8081 2>/dev/null && break
      sleep 1
    done
    open "$app_path"
  ) &
  cd ..
  exec npm start
fi
open "$app_path"
