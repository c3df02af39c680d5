import type { Browser, Page } from 'playwright-core';

import { applyVariant, VARIANTS, type Variant } from './variants';

/** Fits five phones in the first row. */
const SHEET_SIZE = { width: 2000, height: 1720 };

async function composeSheet(browser: Browser, images: readonly Buffer[]): Promise<Buffer> {
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const page = await browser.newPage({ viewport: SHEET_SIZE });
  await page.setContent(
    `<body style="display: flex; flex-wrap: wrap; align-items: start; gap: 8px; background: grey">
      ${imageTags.join('')}
    </body>`,
  );
  const sheet = await page.screenshot();
  await page.close();
  return sheet;
}

/** Returns a PNG of the page's state in each of `VARIANTS`, and leaves it in `sceneVariant`. */
export async function captureContactSheet(
  browser: Browser,
  page: Page,
  sceneVariant: Variant,
): Promise<Buffer> {
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    images.push(await page.screenshot());
  }
  await applyVariant(page, sceneVariant);
  return composeSheet(browser, images);
}
