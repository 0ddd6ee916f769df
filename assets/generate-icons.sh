#!/usr/bin/env bash
# Renders icon.svg to the PNG files of both native projects. Requires librsvg and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"

android_resource_directory=../android/app/src/main/res
ios_asset_directory=../ios/Chapterline/Images.xcassets

render_square_icon() {
  rsvg-convert --width 1024 icon.svg
}

write_rounded_icon() {
  local size_px=$1 margin_percent=$2 output_path=$3
  render_square_icon | convert - -alpha set \
    \( -size 1024x1024 xc:none -draw 'roundrectangle 0,0 1023,1023 230,230' \) \
    -compose DstIn -composite \
    -compose Over -bordercolor none -border "$margin_percent%" \
    -resize "$size_px" -strip "PNG32:$output_path"
}

# Launcher icons for Android 7, which has no adaptive icons.
write_rounded_icon 48 5 "$android_resource_directory/mipmap-mdpi/ic_launcher.png"
write_rounded_icon 72 5 "$android_resource_directory/mipmap-hdpi/ic_launcher.png"
write_rounded_icon 96 5 "$android_resource_directory/mipmap-xhdpi/ic_launcher.png"
write_rounded_icon 144 5 "$android_resource_directory/mipmap-xxhdpi/ic_launcher.png"
write_rounded_icon 192 5 "$android_resource_directory/mipmap-xxxhdpi/ic_launcher.png"

write_rounded_icon 240 0 "$ios_asset_directory/LaunchIcon.imageset/LaunchIcon@2x.png"
write_rounded_icon 360 0 "$ios_asset_directory/LaunchIcon.imageset/LaunchIcon@3x.png"

# The App Store rejects an icon that has an alpha channel.
render_square_icon | convert - -alpha off -strip "PNG24:$ios_asset_directory/AppIcon.appiconset/AppIcon.png"
