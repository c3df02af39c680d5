import { screen, waitFor } from '@testing-library/react-native';

import { createCircle } from '../../src/core/geometry/contour';
import { parseSvgPathData } from '../../src/core/geometry/svgPathData';
import type { LengthUnit } from '../../src/core/units';
import { createVectorPaths } from '../../src/core/vector/createVectorPaths';
import type { VectorDocument } from '../../src/core/vector/vectorDocument';
import { pressButton } from './controlActions';
import { createTestServices } from './renderWithProviders';
import { PLATE_DOCUMENT, storeVectorProject } from './storedVectorProject';
import { findOutlineSize, openPlateProject } from './vectorEditorActions';

/** Without a layout one unit is one point, so the features are further apart than a touch target. */
export const PANEL_DOCUMENT: VectorDocument = {
  ...PLATE_DOCUMENT,
  paths: createVectorPaths([
    ...parseSvgPathData('M0 0 L500 0 L500 220 L460 250 L420 300 L0 300 Z'),
    createCircle({ x: 100, y: 100 }, 3.2),
    createCircle({ x: 400, y: 100 }, 3.25),
  ]),
};

/** Opens the Vector Editor on a 500 × 300 mm panel with two holes and a chipped corner. */
export async function openPanel({
  vectorDocument = PANEL_DOCUMENT,
  units = 'mm' as LengthUnit,
} = {}) {
  const services = await createTestServices();
  const { storage } = services;
  const projectId = await storeVectorProject(storage, { vectorDocument });
  await storage.preferences.updatePreferences({ units });
  await openPlateProject(services);
  await findOutlineSize();

  async function leaveEditor() {
    pressButton('Back');
    await waitFor(() => expect(screen.queryByLabelText(/^Outline, /)).not.toBeOnTheScreen());
    return {
      project: await storage.projects.getProject(projectId),
      savedDocument: await storage.vectorDocuments.getDocument(projectId),
    };
  }
  return { ...services, projectId, leaveEditor };
}
