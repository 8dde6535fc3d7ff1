import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/chromium';

interface Rendering {
  readonly path: string;
  readonly pixels: number;
  /** How many of the drawing's 108 units show, around its centre. */
  readonly units: number;
  readonly css: string;
}

const RES = 'android/app/src/main/res';
const CATALOGUE = 'ios/PrivacyNotes/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const CUT_OUT = '#ground { display: none }';
const SILHOUETTE = `${CUT_OUT} path { fill: white }`;
const ROUNDED = 'svg { border-radius: 22.5% }';

const ANDROID = [
  { type: 'mipmap', name: 'ic_launcher', dp: 48, units: 76, css: ROUNDED },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    dp: 108,
    units: 122,
    css: CUT_OUT,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    dp: 108,
    units: 140,
    css: SILHOUETTE,
  },
  { type: 'drawable', name: 'ic_launch', dp: 240, units: 122, css: CUT_OUT },
  {
    type: 'drawable',
    name: 'ic_notification',
    dp: 24,
    units: 58,
    css: SILHOUETTE,
  },
];

const IOS_APPEARANCES = {
  light: '',
  dark: `${CUT_OUT} #page { fill: #C4EAE7 } #shackle, #fold { fill: #5E9A96 }`,
  tinted: '#ground { fill: black } #shackle, #fold { fill: #A8A8A8 }',
};

const RENDERINGS: readonly Rendering[] = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]) =>
    ANDROID.map(({ type, name, dp, units, css }) => ({
      path: `${RES}/${type}-${density}/${name}.png`,
      pixels: dp * scale,
      units,
      css,
    })),
  ),
  ...Object.entries(IOS_APPEARANCES).map(([name, css]) => ({
    path: `${CATALOGUE}/AppIcon.appiconset/${name}.png`,
    pixels: 1024,
    units: 76,
    css,
  })),
  ...[2, 3].map(scale => ({
    path: `${CATALOGUE}/LaunchMark.imageset/mark@${scale}x.png`,
    pixels: 120 * scale,
    units: 76,
    css: ROUNDED,
  })),
  { path: 'assets/play-store.png', pixels: 512, units: 76, css: '' },
];

const drawing = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { path, pixels, units, css } of RENDERINGS) {
  const corner = (108 - units) / 2;
  const cropped = drawing.replace(
    '0 0 108 108',
    `${corner} ${corner} ${units} ${units}`,
  );
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${cropped}`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
console.log(`Drew ${RENDERINGS.length} images from assets/icon.svg.`);
