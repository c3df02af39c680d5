import { readFileSync } from 'node:fs';

import { formatter } from '@lingui/format-po';

import { LANGUAGES } from '../../../src/i18n/languages';
import { pressButton, waitForText } from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

/** Returns the translation of an English message that has no placeholders. */
type TranslateText = (englishText: string) => string;

async function loadTranslator(code: string): Promise<TranslateText> {
  const filename = `src/i18n/locales/${code}/messages.po`;
  const catalog = await formatter().parse(readFileSync(filename, 'utf8'), {
    locale: code,
    sourceLocale: 'en',
    filename,
  });
  const entries = Object.values(catalog);
  return (englishText) => {
    const matches = entries.filter(({ message }) => message === englishText);
    const entry = matches.find(({ context }) => !context) ?? matches[0];
    return entry?.translation || englishText;
  };
}

async function showTabs(
  { page, saveScreenshot }: SceneContext,
  translateText: TranslateText,
  editorName: string,
  tabNames: readonly string[],
): Promise<void> {
  for (const tabName of tabNames) {
    await selectTab(page, translateText(tabName));
    await saveScreenshot(`${editorName}-${tabName.toLowerCase()}`);
  }
  await pressButton(page, translateText('Export'));
  await waitForText(page, translateText('ZIP pack'));
  await saveScreenshot(`${editorName}-export`);
  await pressButton(page, translateText('Close'));
}

async function showVectorTools(
  { page, saveScreenshot }: SceneContext,
  translateText: TranslateText,
): Promise<void> {
  const pressLabel = (label: string): Promise<void> => pressButton(page, translateText(label));

  await pressLabel('Fix the trace');
  await saveScreenshot('vector-fix');
  await pressLabel('Done');

  await selectTab(page, translateText('Kerf'));
  await page.getByRole('radio', { name: translateText('Router'), exact: true }).click();
  await saveScreenshot('vector-router');

  await selectTab(page, translateText('Contours'));
  await saveScreenshot('vector-contours');
  await pressLabel('Tools');
  await saveScreenshot('vector-tools');
  await pressLabel('Flip and rotate');
  await saveScreenshot('vector-orient');
  await pressLabel('Done');
}

async function showMainScreens(context: SceneContext, code: string): Promise<void> {
  const { page, saveScreenshot } = context;
  const translateText = await loadTranslator(code);
  const pressLabel = (label: string): Promise<void> => pressButton(page, translateText(label));

  await waitForText(page, translateText('No projects yet'));
  await saveScreenshot('home-empty');
  await pressLabel('Settings');
  await saveScreenshot('settings');
  await pressLabel('Get Pro');
  await waitForText(page, translateText('Yearly'));
  await saveScreenshot('paywall');
  await pressLabel('Close');
  await pressLabel('Back');

  await pressLabel('Try a sample');
  await waitForText(page, translateText('Card found'));
  await saveScreenshot('calibration');
  await pressLabel('Continue');
  await waitForText(page, translateText('Smoothing'));
  await showVectorTools(context, translateText);
  await showTabs(context, translateText, 'vector', ['Trace', 'Nodes']);

  await pressLabel('Make 3D');
  await pressLabel('Create mesh project');
  await waitForText(page, translateText('Manifold'));
  await showTabs(context, translateText, 'mesh', ['Depth', 'Check']);
  await pressLabel('Back');
  await waitForText(page, translateText('Nodes'));
  await pressLabel('Back');

  await saveScreenshot('home');
  await pressLabel('New');
  await pressLabel('Parametric');
  await page.getByRole('radio', { name: translateText('Spur gear') }).click();
  await showTabs(context, translateText, 'parametric', ['Preset', 'Dimensions', 'Print']);
}

export const scenes: Scene[] = [
  ...LANGUAGES.map(({ code }): Scene => ({
    name: code,
    scenario: { locale: code },
    run: (context) => showMainScreens(context, code),
  })),
  {
    name: 'de-small',
    size: SMALL_PHONE_SIZE,
    scenario: { locale: 'de' },
    run: (context) => showMainScreens(context, 'de'),
  },
  {
    name: 'large-text',
    scenario: { text: 'large' },
    run: (context) => showMainScreens(context, 'en'),
  },
];
