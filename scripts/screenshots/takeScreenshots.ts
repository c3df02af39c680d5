// Usage: npm run screenshots -- [--variants[=STATE,...]] [FEATURE[/SCENE]]...
// The preview must be running.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from './launchBrowser';
import { runScene, type SheetSelection } from './runScene';
import type { Scene } from './Scene';

const SCENE_DIRECTORY = 'scripts/screenshots/scenes';
const OUTPUT_DIRECTORY = 'build/screenshots';
const VARIANTS_OPTION = '--variants';

async function loadScenes(featureName: string): Promise<readonly Scene[]> {
  const sceneModule: { scenes: readonly Scene[] } = await import(`./scenes/${featureName}.ts`);
  return sceneModule.scenes;
}

async function takeScreenshots(
  selectors: readonly string[],
  sheetSelection: SheetSelection,
): Promise<void> {
  const browser = await launchBrowser();
  try {
    for (const selector of selectors) {
      const [featureName, sceneName] = selector.split('/');
      const outputDirectory = path.join(OUTPUT_DIRECTORY, featureName);
      const scenes = await loadScenes(featureName);
      for (const scene of scenes.filter(({ name }) => !sceneName || name === sceneName)) {
        for (const error of await runScene(browser, scene, outputDirectory, sheetSelection)) {
          console.error(`${featureName}/${scene.name}: ${error}`);
          process.exitCode = 1;
        }
      }
    }
  } finally {
    await browser.close();
  }
}

function parseSheetSelection(option: string | undefined): SheetSelection {
  if (option === undefined) {
    return null;
  }
  return option === VARIANTS_OPTION ? 'all' : option.split('=')[1].split(',');
}

const commandArguments = process.argv.slice(2);
const variantsOption = commandArguments.find((argument) => argument.startsWith(VARIANTS_OPTION));
const requestedSelectors = commandArguments.filter((argument) => argument !== variantsOption);
const featureNames = readdirSync(SCENE_DIRECTORY).map((fileName) => path.parse(fileName).name);
void takeScreenshots(
  requestedSelectors.length > 0 ? requestedSelectors : featureNames,
  parseSheetSelection(variantsOption),
);
