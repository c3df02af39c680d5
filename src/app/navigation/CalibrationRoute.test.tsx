import { screen } from '@testing-library/react-native';

import { pressEnabledButton } from '../../../test/support/controlActions';
import { readPhoto } from '../../../test/support/readPhoto';
import { renderApp } from '../../../test/support/renderApp';

test('the sample opens with its true thickness', async () => {
  await renderApp();

  await pressEnabledButton(/Try a sample/);

  expect(await screen.findByLabelText('Part thickness (optional)')).toHaveAccessibilityValue({
    text: '0.8 mm',
  });
});

test('a photo whose file is lost offers Retake instead of the handles', async () => {
  const { platform } = await renderApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(platform.files, 'readFile').mockRejectedValue(new Error('ENOENT'));

  await pressEnabledButton(/Try a sample/);

  expect(await screen.findByText(/Take the photo again/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Corner 1')).toBeNull();
});

test('Retake replaces the photo instead of starting a second project', async () => {
  const { platform } = await renderApp();
  platform.camera.capturePhoto
    .mockResolvedValueOnce(readPhoto('test/fixtures/photos/blank.jpg'))
    .mockResolvedValueOnce(readPhoto('test/fixtures/photos/square-100mm.jpg'));
  await pressEnabledButton(/^Vector/);
  await pressEnabledButton('Take photo');

  await pressEnabledButton('Retake');
  await pressEnabledButton('Take photo');
  await screen.findByText('Card found');

  expect(platform.files.listPaths()).toHaveLength(1);
});
