// Renders the icons and splash images into assets/: npx tsx scripts/renderIcons/index.js
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../support/findChromium';
import { IMAGES } from './images';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');

async function renderImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, svg } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<body style="margin: 0; overflow: hidden">${svg}</body>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

renderImages();
