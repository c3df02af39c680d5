import type { Page } from 'playwright-core';

import {
  openCapture,
  openSampleCalibration,
  pickGalleryPhoto,
  pressButton,
  waitForText,
} from './actions';
import { selectTab } from './parametricActions';

/** From the empty Home, traces the sample photo. */
export async function openSampleEditor(page: Page, calibrationButton = 'Continue'): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, calibrationButton);
  await waitForText(page, 'Threshold');
}

/** From the empty Home, traces the photo at `photoPath`, which must show a card. */
export async function openPhotoEditor(page: Page, photoPath: string): Promise<void> {
  await openCapture(page);
  await pickGalleryPhoto(page, photoPath);
  await waitForText(page, 'Card found');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
}

/** From the empty Home, traces the photo at `photoPath` without a scale. */
export async function openUncalibratedEditor(page: Page, photoPath: string): Promise<void> {
  await openCapture(page);
  await pickGalleryPhoto(page, photoPath);
  await pressButton(page, 'Skip');
  await waitForText(page, 'Threshold');
}

export async function openCadTool(page: Page, name: string): Promise<void> {
  await selectTab(page, 'Contours');
  await pressButton(page, 'Tools');
  await pressButton(page, name);
}

export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await pressButton(page, name);
  }
}

export async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name }).last().click();
}
