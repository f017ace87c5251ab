import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { PROJECT_DIRECTORY } from '../content/paths';
import { createAppMarkSvg } from '../libs/styles/appMark';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Wird/Images.xcassets';
const SPLASH_SIZE = 96;
const PNG_COLOR_TYPE_RGB = 2;

function renderPng(svg: string, size: number): Buffer {
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

function writeImage(imagePath: string, data: Buffer | string): void {
  const filePath = path.join(PROJECT_DIRECTORY, imagePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

const roundedSvg = createAppMarkSvg({ viewSize: 76, cornerRadius: 18 });
const androidImages = [
  { type: 'mipmap', name: 'ic_launcher', size: 48, svg: roundedSvg },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    svg: createAppMarkSvg({ viewSize: 116 }),
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    size: 24,
    svg: createAppMarkSvg({ viewSize: 62, isMonochrome: true }),
  },
  { type: 'drawable', name: 'splash_logo', size: SPLASH_SIZE, svg: roundedSvg },
];

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { type, name, size, svg } of androidImages) {
    writeImage(
      `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
      renderPng(svg, size * scale),
    );
  }
}
for (const scale of [2, 3]) {
  writeImage(
    `${IOS_DIRECTORY}/SplashLogo.imageset/logo@${scale}x.png`,
    renderPng(roundedSvg, SPLASH_SIZE * scale),
  );
}
// The App Store rejects an icon that has an alpha channel.
const storeIcon = PNG.sync.read(
  renderPng(createAppMarkSvg({ viewSize: 76, cornerRadius: 0 }), 1024),
);
writeImage(
  `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`,
  PNG.sync.write(storeIcon, { colorType: PNG_COLOR_TYPE_RGB }),
);
writeImage('docs/images/icon.svg', roundedSvg);
