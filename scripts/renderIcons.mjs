// Renders the PNG files in assets/ and extension/icons/ from the SVG files in assets/source/.
// Run: node scripts/renderIcons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/environment.js';

const ASSETS_URL = new URL('../assets/', import.meta.url);

/** Android can crop an adaptive icon to a circle of 61% of its width. The mark's corners stay inside it. */
const ADAPTIVE_MARK_SCALE = 0.44;

/** `markScale` and `cornerRadius` are fractions of `size`, which is in pixels. */
const ICONS = [
  { fileName: 'icon.png', markScale: 0.64, hasBackground: true },
  { fileName: 'adaptive-icon-background.png', markScale: 0, hasBackground: true },
  { fileName: 'adaptive-icon-foreground.png', markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'adaptive-icon-monochrome.png', markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'splash-icon.png', markScale: 0.64, hasBackground: true, cornerRadius: 0.225 },
  { fileName: 'notification-icon.png', markScale: 0.9, size: 96 },
  ...[16, 32, 48, 128].map((size) => ({
    fileName: `../extension/icons/${size}.png`,
    markScale: 0.72,
    hasBackground: true,
    cornerRadius: 0.225,
    size,
  })),
];

async function readDataUrl(fileName) {
  const content = await readFile(new URL(`source/${fileName}`, ASSETS_URL), 'base64');
  return `data:image/svg+xml;base64,${content}`;
}

const markUrl = await readDataUrl('mark.svg');
const backgroundUrl = await readDataUrl('background.svg');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

for (const { fileName, markScale, hasBackground = false, cornerRadius = 0, size = 1024 } of ICONS) {
  const background = hasBackground ? `url(${backgroundUrl})` : 'none';
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <div style="position: fixed; inset: 0; display: grid; place-items: center;
                border-radius: ${cornerRadius * size}px; background: ${background}">
      <img src="${markUrl}" width="${markScale * size}">
    </div>`);
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, ASSETS_URL)),
    // The App Store rejects an icon with an alpha channel.
    omitBackground: !hasBackground || cornerRadius > 0,
  });
}
await browser.close();
