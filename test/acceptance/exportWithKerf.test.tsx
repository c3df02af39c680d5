import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressEnabledButton, selectTab, typeValue } from '../support/controlActions';
import { readSavedFile } from '../support/readSavedFile';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/renderWithProviders';
import { storeVectorProject } from '../support/storedVectorProject';
import { findOutlineSize } from '../support/vectorEditorActions';

/** Returns the range of one coordinate over the VERTEX entities: group code 10 is x, and 20 is y. */
function measureVertexRange(dxfText: string, groupCode: 10 | 20): number {
  const pattern = new RegExp(`^VERTEX\\s[^]*?^ *${groupCode}\\s+(\\S+)`, 'gm');
  const values = [...dxfText.matchAll(pattern)].map(([, value]) => Number(value));
  return Math.max(...values) - Math.min(...values);
}

test('Acceptance check 4: a 50 mm square with a 0.2 mm outside kerf exports as 50.2 mm', async () => {
  const { platform, storage } = await createTestServices();
  await storeVectorProject(storage, { name: 'Plate' });
  await renderApp({ platform });
  await pressEnabledButton('Plate');
  await findOutlineSize();

  selectTab('Kerf');
  typeValue('Kerf width', '0.2');
  pressButton('Export');
  fireEvent.press(await screen.findByRole('radio', { name: /^DXF/ }));
  pressButton('Save to files');
  await pressEnabledButton('Continue export');

  await waitFor(() => expect(platform.sharing.saveFile).toHaveBeenCalled());
  const dxfText = String((await readSavedFile(platform)).content);
  expect(measureVertexRange(dxfText, 10)).toBeCloseTo(50.2, 3);
  expect(measureVertexRange(dxfText, 20)).toBeCloseTo(50.2, 3);
});
