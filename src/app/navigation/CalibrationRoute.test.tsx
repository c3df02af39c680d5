import { act, fireEvent, screen } from '@testing-library/react-native';

import { readPhoto } from '../../../test/support/readPhoto';
import { renderApp } from '../../../test/support/renderApp';

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

test('the sample opens with its true thickness', async () => {
  await renderApp();

  await pressButton(/Try a sample/);

  expect(await screen.findByLabelText('Part thickness (optional)')).toHaveAccessibilityValue({
    text: '0.8 mm',
  });
});

test('Retake replaces the photo instead of starting a second project', async () => {
  const { platform } = await renderApp();
  platform.camera.capturePhoto
    .mockResolvedValueOnce(readPhoto('test/fixtures/photos/blank.jpg'))
    .mockResolvedValueOnce(readPhoto('test/fixtures/photos/square-100mm.jpg'));
  await pressButton(/^Vector/);
  await pressButton('Take photo');

  await pressButton('Retake');
  await pressButton('Take photo');
  await screen.findByText('Card found');

  expect(platform.files.listPaths()).toHaveLength(1);
});
