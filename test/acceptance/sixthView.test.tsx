import { screen } from '@testing-library/react-native';

import { importView, openMeshCapture } from '../support/meshEditorActions';

test('Acceptance check 5: with 5 views, adding a sixth is disabled and a message states the maximum', async () => {
  const platform = await openMeshCapture();

  for (const viewCount of [1, 2, 3, 4, 5]) {
    await importView(platform, viewCount);
  }

  expect(await screen.findByText(/^Maximum of 5 views reached\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
});
