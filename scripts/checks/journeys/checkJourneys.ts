/**
 * Walks each kind of user from a fresh install to a downloaded file. Fails on a request to another
 * host, and on a console error or warning. It starts the preview, unless PREVIEW_URL names one.
 */
import type { Browser } from 'playwright-core';

import { runWithPreview } from '../../runWithPreview';
import { launchBrowser } from '../../screenshots/launchBrowser';
import { openPreview } from '../../screenshots/openPreview';
import { JOURNEYS, type Journey } from './journeys';

/** `data:` and `blob:` URLs have no host. */
function isExternalUrl(requestUrl: string, previewUrl: string): boolean {
  return !['', new URL(previewUrl).host].includes(new URL(requestUrl).host);
}

async function listFaults(browser: Browser, url: string, journey: Journey): Promise<string[]> {
  const options = { url, scenario: journey.scenario, pixelRatio: 1 };
  const { page, errors, warnings, requestUrls } = await openPreview(browser, options);
  const failures = await journey.run(page).then(
    () => [],
    (error: unknown) => [String(error)],
  );
  await page.context().close();
  return [
    ...failures,
    ...errors.map((text) => `Console error: ${text}`),
    ...warnings.map((text) => `Console warning: ${text}`),
    ...requestUrls
      .filter((requestUrl) => isExternalUrl(requestUrl, url))
      .map((requestUrl) => `Request to another host: ${requestUrl}`),
  ];
}

async function runJourneys(url: string): Promise<void> {
  const browser = await launchBrowser();
  try {
    for (const journey of JOURNEYS) {
      const faults = await listFaults(browser, url, journey);
      console.log(`${journey.name}: ${faults.length} faults`);
      for (const fault of faults) {
        console.error(fault);
        process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
  }
}

void runWithPreview('development', runJourneys);
