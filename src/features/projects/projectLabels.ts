import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ProjectType } from '../../storage/ProjectRepository';
import type { ProjectAction } from './useProjectActions';

export const PROJECT_TYPE_LABELS: Readonly<Record<ProjectType, MessageDescriptor>> = {
  vector: msg`Vector`,
  mesh: msg`Mesh`,
  parametric: msg`Parametric`,
};

export const PROJECT_ACTION_LABELS: Readonly<Record<ProjectAction, MessageDescriptor>> = {
  rename: msg`Rename`,
  duplicate: msg`Duplicate`,
  backUp: msg`Back up`,
  delete: msg`Delete`,
};
