import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/controlActions';
import { openProjectMenu } from '../support/openProjectMenu';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/renderWithProviders';
import { storeVectorProject } from '../support/storedVectorProject';

test('Acceptance check 10: a deleted project disappears from Home and its files are removed', async () => {
  const { platform, storage } = await createTestServices();
  await storeVectorProject(storage, { name: 'Pump gasket' });
  const otherProjectPaths = platform.files.listPaths();
  await storeVectorProject(storage, { name: 'Shelf bracket' });
  expect(platform.files.listPaths().length).toBeGreaterThan(otherProjectPaths.length);
  await renderApp({ platform });

  await openProjectMenu('Shelf bracket');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Delete' }));
  pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Pump gasket' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Shelf bracket')).toBeNull());
  expect(platform.files.listPaths()).toEqual(otherProjectPaths);
});
