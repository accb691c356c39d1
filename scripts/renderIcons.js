// Renders the PNG files in assets/ from assets/mark.svg.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromium } = require('./findChromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const RED = '#DC2626';
const WHITE = '#FFFFFF';
const RED_GRADIENT = `linear-gradient(160deg, #E53535, ${RED} 40%, #A81B1B)`;

// `markScale` and the tile's scale are fractions of the image's side. Android masks an adaptive
// icon to a circle of 0.61, and a splash icon to one of 0.67.
const TILE_SCALE = 0.5;
const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.62, color: WHITE, background: RED_GRADIENT },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.42, color: WHITE },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.92, color: WHITE },
  { fileName: 'splash-light.png', size: 1024, markScale: 0.29, color: RED, tileColor: WHITE },
  { fileName: 'splash-dark.png', size: 1024, markScale: 0.29, color: WHITE, tileColor: RED },
];

function buildHtml(markSvg, { size, markScale, color, background = 'none', tileColor = 'none' }) {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; color: ${color}; background: ${background}; }
      div, svg { position: absolute; top: 50%; left: 50%; translate: -50% -50%; aspect-ratio: 1; }
      div { width: ${size * TILE_SCALE}px; border-radius: 27%; background: ${tileColor}; }
      svg { width: ${size * markScale}px; }
    </style>
    <div></div>${markSvg}`;
}

async function renderIcons() {
  const markSvg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.size, height: icon.size });
      await page.setContent(buildHtml(markSvg, icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, icon.fileName),
        omitBackground: !icon.background,
      });
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
