import type { FileChooser, Page } from 'playwright-core';

import { pressButton } from './actions';

export async function openBackupScreen(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Back up and restore');
}

export async function chooseBackup(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a backup'),
  ]);
  await fileChooser.setFiles(file);
}
