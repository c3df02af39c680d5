// Usage: npm run screenshots -- [FEATURE[/SCENE]]...   The preview must be running.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { launchBrowser } from './launchBrowser';
import { openPreview } from './openPreview';
import type { Scene } from './Scene';

const SCENE_DIRECTORY = 'scripts/screenshots/scenes';
const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than the longest transition, the reveal of the first outline. */
const TRANSITION_DELAY_MS = 700;

/** Runs one scene and returns its errors. A scene that throws leaves a screenshot named `failure`. */
async function runScene(browser: Browser, featureName: string, scene: Scene): Promise<string[]> {
  const { page, errors } = await openPreview(browser, scene);

  async function saveScreenshot(stateName: string): Promise<void> {
    const outputPath = path.join(OUTPUT_DIRECTORY, featureName, `${scene.name}-${stateName}.png`);
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    await page.screenshot({ path: outputPath });
    console.log(outputPath);
  }

  try {
    await scene.run({ page, saveScreenshot });
    return [...errors];
  } catch (error) {
    await saveScreenshot('failure');
    return [...errors, String(error)];
  } finally {
    await page.context().close();
  }
}

async function loadScenes(featureName: string): Promise<readonly Scene[]> {
  const sceneModule: { scenes: readonly Scene[] } = await import(`./scenes/${featureName}.ts`);
  return sceneModule.scenes;
}

async function takeScreenshots(selectors: readonly string[]): Promise<void> {
  const browser = await launchBrowser();
  try {
    for (const selector of selectors) {
      const [featureName, sceneName] = selector.split('/');
      const scenes = await loadScenes(featureName);
      for (const scene of scenes.filter(({ name }) => !sceneName || name === sceneName)) {
        for (const error of await runScene(browser, featureName, scene)) {
          console.error(`${featureName}/${scene.name}: ${error}`);
          process.exitCode = 1;
        }
      }
    }
  } finally {
    await browser.close();
  }
}

const requestedSelectors = process.argv.slice(2);
const featureNames = readdirSync(SCENE_DIRECTORY).map((fileName) => path.parse(fileName).name);
void takeScreenshots(requestedSelectors.length > 0 ? requestedSelectors : featureNames);
