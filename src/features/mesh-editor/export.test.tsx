import { screen } from '@testing-library/react-native';

import { createTestServices, renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  PLATE_DOCUMENT,
  RULER_CALIBRATION,
  storeVectorProject,
} from '../../../test/support/storedVectorProject';
import type { VectorDocument } from '../../core/vector/vectorDocument';
import type { Storage } from '../../storage/Storage';
import { SolidExportScreen } from '../export';
import { createMeshFromVector } from './extrusion/createMeshFromVector';
import { loadMeshSolid } from './meshSource';

async function storeExtrusion(storage: Storage, vectorDocument: VectorDocument): Promise<string> {
  const vectorProjectId = await storeVectorProject(storage, { vectorDocument });
  return createMeshFromVector(storage, vectorProjectId, (name) => `${name} 3D`);
}

test('a solid that was not rebuilt after its first calibration is exported in pixels', async () => {
  const services = await createTestServices();
  const { writer, sourceImages } = services.storage;
  const projectId = await storeExtrusion(services.storage, {
    ...PLATE_DOCUMENT,
    calibration: { reference: { method: 'none' }, thicknessMm: null },
  });
  await writer.commitEdit(
    projectId,
    sourceImages.createCalibrationChange(projectId, 'front', RULER_CALIBRATION, 0.1),
  );

  await renderWithProviders(
    <SolidExportScreen projectId={projectId} loadSolid={loadMeshSolid} onClose={jest.fn()} />,
    services,
  );

  expect(await screen.findByText(/^Size in/)).toHaveTextContent('Size in pixels');
});

test('a solid without a scale is not called ready to print', async () => {
  const services = await createTestServices();
  const projectId = await storeExtrusion(services.storage, {
    ...PLATE_DOCUMENT,
    calibration: { reference: { method: 'none' }, thicknessMm: null },
  });

  await renderWithProviders(
    <SolidExportScreen projectId={projectId} loadSolid={loadMeshSolid} onClose={jest.fn()} />,
    services,
  );

  await screen.findByText('Manifold');
  expect(screen.queryByText('Ready to print')).toBeNull();
});

test('Make 3D takes neither the router bit nor the fit clearance of the vector project', async () => {
  const { storage } = await createTestServices();
  const router = { bitDiameterMm: 6.35, hasDogbones: true };

  const projectId = await storeExtrusion(storage, { ...PLATE_DOCUMENT, router, fitClearanceMm: 1 });

  const { outline } = await storage.meshes.getDesign(projectId);
  expect(outline).toMatchObject({ router: null, fitClearanceMm: 0 });
});
