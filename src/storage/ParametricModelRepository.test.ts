import { expect, test } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import { switchPreset } from '../core/presets/parametricDesign';
import { createModel } from '../core/presets/parametricModel';
import { DamagedProjectError } from './DamagedProjectError';

const PROJECT = { id: 'part', name: 'Part', type: 'parametric' } as const;

test('a design is read back with the values of the preset that was left', async () => {
  const { projects, parametricModels } = (await createTestStorage()).storage;
  const enclosure = createModel('enclosure', { widthMm: 55, hasLid: true });
  const design = switchPreset({ model: enclosure, inactiveModels: [] }, 'flange');
  await projects.createProject(PROJECT, parametricModels.createDesignChange(PROJECT.id, design));

  expect(await parametricModels.getDesign(PROJECT.id)).toEqual({
    model: createModel('flange'),
    inactiveModels: [enclosure],
  });
});

test('a project without a design is damaged', async () => {
  const { projects, parametricModels } = (await createTestStorage()).storage;
  await projects.createProject(PROJECT);

  await expect(parametricModels.getDesign(PROJECT.id)).rejects.toThrow(DamagedProjectError);
});
