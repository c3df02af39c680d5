import type { Page } from 'playwright-core';

import type { Scenario } from '../../dev/scenario';
import { PHONE_SIZE, SMALL_PHONE_SIZE, TABLET_SIZE, type ScreenSize } from './openPreview';
import { waitForTransitions } from './waitForTransitions';

/** The phone's settings that change how one state of a screen looks. */
export interface Variant {
  readonly size: ScreenSize;
  readonly colorScheme: 'light' | 'dark';
  readonly locale: Scenario['locale'];
  readonly text: Scenario['text'];
}

export const DEFAULT_VARIANT: Variant = {
  size: PHONE_SIZE,
  colorScheme: 'light',
  locale: null,
  text: 'standard',
};

/** Each language is paired with the size or theme that it strains most. */
export const VARIANTS: readonly Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, locale: 'ru' },
  { ...DEFAULT_VARIANT, locale: 'ar' },
  { ...DEFAULT_VARIANT, locale: 'ja' },
  { ...DEFAULT_VARIANT, text: 'large' },
  { ...DEFAULT_VARIANT, locale: 'de', size: SMALL_PHONE_SIZE },
  { ...DEFAULT_VARIANT, size: TABLET_SIZE },
];

/** Changes the settings under the running app, which keeps its state. */
export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.size);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(({ locale, text }) => {
    window.setLocale(locale);
    window.setTextSize(text);
  }, variant);
  await waitForTransitions(page);
}
