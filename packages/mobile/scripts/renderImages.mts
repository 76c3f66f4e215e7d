// Renders the launcher icons, launch marks, favicon and map markers from the
// SVG art in the shared package.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  BRAND_MARK,
  buildBrandMarkSvg,
} from '@evenfare/shared/design/brandMark';
import {
  buildCarSvg,
  buildPinSvg,
  buildRiderSvg,
} from '@evenfare/shared/design/mapMarkers';
import { Resvg, type ResvgRenderOptions } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { resolveMobilePath } from './mobilePackage.mts';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ICON_SIZE = 48;
const IOS_ASSETS = 'ios/Evenfare/Images.xcassets';
const LAUNCH_MARK_SIZE = 96;
const PNG_COLOR_TYPE_RGB = 2;

function writeImage(relativePath: string, content: Buffer | string) {
  const filePath = resolveMobilePath(relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function renderPng(svg: string, fitTo: ResvgRenderOptions['fitTo']): Buffer {
  const fontFiles = [
    resolveMobilePath('../shared/assets/fonts/Inter-Bold.ttf'),
  ];
  const font = { fontFiles, loadSystemFonts: false };
  return new Resvg(svg, { fitTo, font }).render().asPng();
}

function renderMark(width: number, cornerRadius?: number): Buffer {
  return renderPng(buildBrandMarkSvg(cornerRadius), {
    mode: 'width',
    value: width,
  });
}

function writeIosImages() {
  // The App Store rejects an icon with an alpha channel.
  const icon = PNG.sync.write(PNG.sync.read(renderMark(1024, 0)), {
    colorType: PNG_COLOR_TYPE_RGB,
  });
  writeImage(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, icon);
  for (const scale of [2, 3]) {
    writeImage(
      `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
      renderMark(LAUNCH_MARK_SIZE * scale)
    );
  }
}

/** A launcher shows the central two thirds of an adaptive icon. */
function buildAdaptiveForeground(): string {
  const { size, strokeColor, strokeWidth } = BRAND_MARK;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${size * 1.5}"
    android:viewportHeight="${size * 1.5}">
    <group android:translateX="${size / 4}" android:translateY="${size / 4}">
        <path
            android:pathData="${BRAND_MARK.path}"
            android:strokeColor="${strokeColor}"
            android:strokeWidth="${strokeWidth}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const width = ANDROID_ICON_SIZE * scale;
    writeImage(`${directory}/ic_launcher.png`, renderMark(width));
    writeImage(
      `${directory}/ic_launcher_round.png`,
      renderMark(width, BRAND_MARK.size / 2)
    );
  }
  writeImage(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    buildAdaptiveForeground()
  );
  writeImage(
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`,
    renderMark(LAUNCH_MARK_SIZE * ANDROID_SCALES.xxxhdpi)
  );
}

function writeMarkerImages(scheme: 'light' | 'dark') {
  const svgByName = {
    car: buildCarSvg(scheme),
    rider: buildRiderSvg(scheme),
    pickup: buildPinSvg({ kind: 'pickup' }, scheme),
    destination: buildPinSvg({ kind: 'destination' }, scheme),
    'stop-1': buildPinSvg({ kind: 'stop', stopNumber: 1 }, scheme),
    'stop-2': buildPinSvg({ kind: 'stop', stopNumber: 2 }, scheme),
  };
  for (const [name, svg] of Object.entries(svgByName)) {
    for (const scale of [1, 2, 3]) {
      const suffix = scale === 1 ? '' : `@${scale}x`;
      writeImage(
        `src/assets/markers/${name}-${scheme}${suffix}.png`,
        renderPng(svg, { mode: 'zoom', value: scale })
      );
    }
  }
}

writeIosImages();
writeAndroidImages();
writeMarkerImages('light');
writeMarkerImages('dark');
writeImage('dev/public/favicon.svg', `${buildBrandMarkSvg()}\n`);
