import { screen } from '@testing-library/react-native';

import { createModel } from '../../src/core/presets/parametricModel';
import { getFieldValue, pressButton, typeValue } from '../support/controlActions';
import { findModelSize, openParametricProject } from '../support/parametricEditorActions';

test('Acceptance check 7: a 25 mm wall in a 40 mm enclosure shows an inline error and keeps the preview', async () => {
  await openParametricProject(createModel('enclosure'));
  typeValue('Width', '40');
  const sizeBefore = await findModelSize('40.0 mm wide');

  pressButton('Wall');
  typeValue('Wall', '25');

  expect(screen.getByText(/^The wall must be under half of the narrower side\./)).toBeOnTheScreen();
  expect(await findModelSize()).toBe(sizeBefore);
  pressButton('Cancel');
  expect(getFieldValue('Wall')).toBe('2.4 mm');
});
