import type { FileChooser, Page } from 'playwright-core';

interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

const DRAG_STEP_COUNT = 6;
const LONG_PRESS_DURATION_MS = 700;

/** Presses the button with the accessibility label `name` on the screen that is showing. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Opens the keyboard of the selected field `label`, and applies `text`. */
export async function typeValue(page: Page, label: string, text: string): Promise<void> {
  await pressButton(page, label);
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, 'Apply');
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits until the loading state with the accessibility label `name` shows its spinner. */
export async function waitForSpinner(page: Page, name: string): Promise<void> {
  await page.getByRole('progressbar', { name }).locator('svg').first().waitFor();
}

/** Presses the button that opens the gallery, and picks `file`: a path or a file's content. */
export async function pickGalleryPhoto(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /gallery/i),
  ]);
  await fileChooser.setFiles(file);
}

/** Drags from `start` to `end` and keeps the pointer down. `page.mouse.up()` releases it. */
export async function dragAndHold(page: Page, start: ScreenPoint, end: ScreenPoint): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
}

export async function setDiskFull(page: Page, isDiskFull: boolean): Promise<void> {
  await page.evaluate((isFull) => window.setDiskFull(isFull), isDiskFull);
}

/** From the empty Home, opens the sample photo and waits until Calibration has found its card. */
export async function openSampleCalibration(page: Page): Promise<void> {
  await pressButton(page, /Try a sample/);
  await waitForText(page, 'Card found');
}

/** From the empty Home, opens Capture for a new vector project. */
export async function openCapture(page: Page): Promise<void> {
  await pressButton(page, /^Vector/);
  await waitForText(page, 'New vector');
}

export async function openMenu(page: Page, projectName: string): Promise<void> {
  await page
    .getByRole('button', { name: projectName, exact: true })
    .click({ delay: LONG_PRESS_DURATION_MS });
}

export async function chooseMenuItem(page: Page, projectName: string, name: string): Promise<void> {
  await openMenu(page, projectName);
  await page.getByRole('menuitem', { name }).click();
}
