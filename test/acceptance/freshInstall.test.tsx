import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('Acceptance check 1: a fresh install shows "No projects yet" and three create buttons', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  for (const name of ['Vector', 'Mesh', 'Parametric']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});
