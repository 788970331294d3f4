import { readFile } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import { chromiumOptions } from '../dev/server/chromium';
import { runCommand } from '../server/command';

const MARK_FILE = 'web/public/icon.svg';
const BRAND_COLOR = '#F0593F';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Gramsmith/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const BACKGROUND_STYLES = {
  transparent: '',
  square: `background: ${BRAND_COLOR}`,
  rounded: `background: ${BRAND_COLOR}; border-radius: 20%`,
  circle: `background: ${BRAND_COLOR}; border-radius: 50%`,
};

interface Icon {
  path: string;
  sizePx: number;
  /** The width of the mark as a fraction of `sizePx`. */
  markRatio: number;
  background: keyof typeof BACKGROUND_STYLES;
}

/** The mark stays inside the safe zone of a maskable icon: a circle of 80% of the width. */
const WEB_ICONS = [180, 192, 512].map((sizePx): Icon => ({
  path: `web/public/icon-${sizePx}.png`,
  sizePx,
  markRatio: 0.62,
  background: 'square',
}));

const IOS_ICONS: Icon[] = [
  // Xcode derives every other app icon size from this one.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon-1024.png`,
    sizePx: 1024,
    markRatio: 0.62,
    background: 'square',
  },
  ...[2, 3].map((scale): Icon => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
    sizePx: 64 * scale,
    markRatio: 1,
    background: 'transparent',
  })),
];

const ANDROID_ICONS: Icon[] = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]): Icon[] => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePx: 48 * scale,
      markRatio: 0.62,
      background: 'rounded',
    },
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      sizePx: 48 * scale,
      markRatio: 0.62,
      background: 'circle',
    },
    // Also the monochrome layer. A launcher shows the central 72 dp of 108 dp.
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      markRatio: 46 / 108,
      background: 'transparent',
    },
  ]),
  // The splash screen of Android 12 and later draws its icon at 288 dp.
  {
    path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`,
    sizePx: 288 * ANDROID_SCALES.xxxhdpi,
    markRatio: 64 / 288,
    background: 'transparent',
  },
];

async function renderIcon(page: Page, markSvg: string, icon: Icon) {
  await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; ${BACKGROUND_STYLES[icon.background]} }
      svg { width: ${icon.markRatio * 100}vw; fill: white }
    </style>
    <div>${markSvg}</div>
  `);
  // The App Store rejects an icon with an alpha channel.
  await page.screenshot({
    path: icon.path,
    omitBackground: icon.background !== 'square',
  });
}

runCommand(async () => {
  const markSvg = await readFile(MARK_FILE, 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const icon of [...WEB_ICONS, ...IOS_ICONS, ...ANDROID_ICONS]) {
      await renderIcon(page, markSvg, icon);
      console.log(icon.path);
    }
  } finally {
    await browser.close();
  }
});
