import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { captureContactSheet } from './captureContactSheet';
import { LONG_TIMER_SCRIPT, setLongTimersPaused } from './longTimers';
import { openPreview } from './openPreview';
import type { Scene } from './Scene';
import { DEFAULT_VARIANT, type Variant } from './variants';
import { waitForTransitions } from './waitForTransitions';

/** Which states get a contact sheet in place of a picture. Null takes pictures only. */
export type SheetSelection = 'all' | readonly string[] | null;

function getSceneVariant({ size, colorScheme, scenario }: Scene): Variant {
  return {
    size: size ?? DEFAULT_VARIANT.size,
    colorScheme: colorScheme ?? DEFAULT_VARIANT.colorScheme,
    locale: scenario?.locale ?? DEFAULT_VARIANT.locale,
    text: scenario?.text ?? DEFAULT_VARIANT.text,
  };
}

/** Runs one scene and returns its errors. A scene that throws leaves a screenshot named `failure`. */
export async function runScene(
  browser: Browser,
  scene: Scene,
  outputDirectory: string,
  sheetSelection: SheetSelection,
): Promise<string[]> {
  const { page, errors } = await openPreview(browser, {
    ...scene,
    pixelRatio: sheetSelection === null ? scene.pixelRatio : 1,
    initScript: `${LONG_TIMER_SCRIPT}\n${scene.initScript ?? ''}`,
  });

  function writeImage(name: string, image: Buffer): void {
    const outputPath = path.join(outputDirectory, `${scene.name}-${name}.png`);
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(outputPath, image);
    console.log(outputPath);
  }

  async function saveScreenshot(stateName: string): Promise<void> {
    await setLongTimersPaused(page, true);
    await waitForTransitions(page);
    if (sheetSelection === null) {
      writeImage(stateName, await page.screenshot());
    } else if (sheetSelection === 'all' || sheetSelection.includes(stateName)) {
      const sheet = await captureContactSheet(browser, page, getSceneVariant(scene));
      writeImage(`${stateName}.variants`, sheet);
    }
    await setLongTimersPaused(page, false);
  }

  try {
    await scene.run({ page, saveScreenshot });
    return errors.filter((error) => !scene.expectedError?.test(error));
  } catch (error) {
    writeImage('failure', await page.screenshot());
    return [...errors, String(error)];
  } finally {
    await page.context().close();
  }
}
