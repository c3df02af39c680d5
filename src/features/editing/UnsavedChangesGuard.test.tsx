import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressEnabledButton, typeValue } from '../../../test/support/controlActions';
import { findModelSize } from '../../../test/support/parametricEditorActions';
import { createTestServices } from '../../../test/support/renderWithProviders';
import { storeVectorProject } from '../../../test/support/storedVectorProject';
import { openPlateProject } from '../../../test/support/vectorEditorActions';

test('a double tap on Back during a save closes one screen', async () => {
  const services = await createTestServices();
  await storeVectorProject(services.storage);
  await openPlateProject(services);
  await pressEnabledButton('Make 3D');
  await pressEnabledButton('Create mesh project');
  await findModelSize();
  typeValue('Extrusion depth', '10');
  const backButton = screen.getByRole('button', { name: 'Back' });

  fireEvent.press(backButton);
  fireEvent.press(backButton);
  await waitFor(() => expect(screen.queryByText('Plate 3D')).toBeNull());
  await act(async () => undefined);

  expect(screen.getByRole('button', { name: 'Make 3D' })).toBeOnTheScreen();
});
