#!/bin/sh
# The first Xcode build phase. Fails a release build that lacks its settings.
[ "$CONFIGURATION" = "Debug" ] && exit 0

exit_status=0
for name in EVENFARE_API_HOST EVENFARE_MAPS_API_KEY DEVELOPMENT_TEAM; do
  if [ -z "$(printenv "$name")" ]; then
    echo "error: A release build needs $name in ios/Settings.local.xcconfig. See docs/phone-builds.md." >&2
    exit_status=1
  fi
done

# An xcconfig file reads "//" as a comment, which reduces a URL to "https:".
case "$EVENFARE_API_HOST" in
  */* | *:)
    echo "error: EVENFARE_API_HOST must be a host name with no scheme or path, such as api.example.com." >&2
    exit_status=1
    ;;
esac

exit "$exit_status"
