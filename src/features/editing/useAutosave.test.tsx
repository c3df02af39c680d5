import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { useAutosave } from './useAutosave';

function Editor({ text, saveText }: { text: string; saveText: (text: string) => Promise<void> }) {
  useAutosave(text, saveText);
  return null;
}

async function renderEditedEditor() {
  const saveText = jest.fn<Promise<void>, [string]>(async () => undefined);
  await renderWithProviders(<Editor text="saved" saveText={saveText} />);
  screen.rerender(<Editor text="edited" saveText={saveText} />);
  return saveText;
}

test('an edit is saved at once when the app goes to the background', async () => {
  const saveText = await renderEditedEditor();

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('background');
    }
  });

  expect(saveText.mock.calls).toEqual([['edited']]);
});

test('an edit is saved when the editor unmounts', async () => {
  const saveText = await renderEditedEditor();

  await act(async () => screen.unmount());

  expect(saveText.mock.calls).toEqual([['edited']]);
});
