import { screen } from '@testing-library/react-native';

import { THEMES } from '../../src/ui/theme/themes';
import { pressButton, pressEnabledButton } from '../support/controlActions';
import { openStlProject } from '../support/meshEditorActions';
import { createCubeTriangles, formatAsciiStl } from '../support/meshFixtures';

const CUBE_WITH_HOLE = formatAsciiStl(createCubeTriangles(10).slice(1));
const { danger, success } = THEMES.light.colors;

test('Acceptance check 6: a mesh with a hole has a red badge with its open-edge count', async () => {
  await openStlProject(CUBE_WITH_HOLE);

  const badge = await screen.findByRole('button', { name: '3 open edges' });

  expect(badge).toHaveStyle({ backgroundColor: danger });
});

test('Acceptance check 6: Repair turns the badge green', async () => {
  await openStlProject(CUBE_WITH_HOLE);
  await pressEnabledButton('3 open edges');

  pressButton('Repair');

  const badge = await screen.findByRole('button', { name: 'Manifold' });
  expect(badge).toHaveStyle({ backgroundColor: success });
});
