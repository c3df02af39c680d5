import type { Browser, Page } from 'playwright-core';

import type { Scenario } from '../../dev/scenario';

export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8081';

export interface ScreenSize {
  readonly width: number;
  readonly height: number;
}

export const PHONE_SIZE = { width: 390, height: 844 };
export const SMALL_PHONE_SIZE = { width: 320, height: 568 };
export const LANDSCAPE_SIZE = { width: 844, height: 390 };
export const TABLET_SIZE = { width: 1024, height: 768 };

/** Covers Metro's first build of the bundle. */
const LOAD_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 60_000;

export interface PreviewOptions {
  readonly url?: string;
  readonly size?: ScreenSize;
  readonly pixelRatio?: number;
  readonly colorScheme?: 'light' | 'dark';
  readonly scenario?: Partial<Scenario>;
  /** Runs in the page before the app's code. */
  readonly initScript?: string;
}

export interface Preview {
  readonly page: Page;
  /** The console errors and uncaught exceptions so far. */
  readonly errors: readonly string[];
  readonly warnings: readonly string[];
  /** Of the page, its frames and its Workers. */
  readonly requestUrls: readonly string[];
}

async function loadApp(page: Page, url: string): Promise<void> {
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.locator('#root > *').first().waitFor({ timeout: LOAD_TIMEOUT_MS, state: 'attached' });
}

/** Opens the running preview as a fresh install. Close it with `page.context().close()`. */
export async function openPreview(
  browser: Browser,
  {
    url = PREVIEW_URL,
    size = PHONE_SIZE,
    pixelRatio = 2,
    colorScheme = 'light',
    scenario = {},
    initScript = '',
  }: PreviewOptions = {},
): Promise<Preview> {
  const context = await browser.newContext({
    viewport: size,
    deviceScaleFactor: pixelRatio,
    colorScheme,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Metro's sockets stay unconnected, so that saving a source file cannot reload the page.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);

  const page = await context.newPage();
  await page.addInitScript(initScript);
  const errors: string[] = [];
  const warnings: string[] = [];
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errors.push(message.text());
    } else if (message.type() === 'warning') {
      warnings.push(message.text());
    }
  });

  const pageUrl = new URL(url);
  for (const [name, value] of Object.entries({ ...scenario, frame: 'none' })) {
    pageUrl.searchParams.set(name, String(value));
  }
  const startFailure = new Promise<never>((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([loadApp(page, pageUrl.href), startFailure]);
  return { page, errors, warnings, requestUrls };
}
