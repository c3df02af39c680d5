import type { Page } from 'playwright-core';

import type { PreviewOptions } from './openPreview';

export interface SceneContext {
  readonly page: Page;
  /** Waits for transitions to end, then writes `<feature>/<scene name>-<stateName>.png`. */
  readonly saveScreenshot: (stateName: string) => Promise<void>;
}

/** One journey from a fresh install. Each file in scenes/ exports an array of them as `scenes`. */
export interface Scene extends PreviewOptions {
  readonly name: string;
  /** Matches the console errors that the scene causes on purpose. */
  readonly expectedError?: RegExp;
  readonly run: (context: SceneContext) => Promise<void>;
}
