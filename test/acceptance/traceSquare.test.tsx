import { screen } from '@testing-library/react-native';

import { pressButton, pressEnabledButton } from '../support/controlActions';
import { readPhoto } from '../support/readPhoto';
import { renderApp } from '../support/renderApp';
import { findOutlineSize } from '../support/vectorEditorActions';

test('Acceptance check 3: a 100 mm square beside a card is reported as 100 ± 2 mm', async () => {
  const { platform } = await renderApp();
  platform.photoLibrary.pickPhoto.mockResolvedValue(
    readPhoto('test/fixtures/photos/square-100mm.jpg'),
  );

  await pressEnabledButton(/^Vector/);
  await pressEnabledButton(/gallery/i);
  await screen.findByText('Card found');
  pressButton('Continue');

  const { width, height } = await findOutlineSize();
  expect(Math.abs(width - 100)).toBeLessThanOrEqual(2);
  expect(Math.abs(height - 100)).toBeLessThanOrEqual(2);
});
