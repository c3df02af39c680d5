import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { EditorPanel } from './EditorPanel';

function createPanel(label: string, value: number) {
  const entry = { label, value, fractionDigits: 1, min: 0, max: 100, onApply: jest.fn() };
  return (
    <EditorPanel entry={entry} onCloseEntry={jest.fn()} onInsetsChange={jest.fn()}>
      {null}
    </EditorPanel>
  );
}

test('an entry that replaces an open one shows its own value', async () => {
  await renderWithProviders(createPanel('Width', 80));

  screen.rerender(createPanel('Height', 30));

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('30.0');
});
