import { EMPTY_MESH_DESIGN, type MeshDesign } from '../../../core/mesh/meshDesign';
import type { NameFormatter } from '../../../storage/projectNames';
import type { Storage } from '../../../storage/Storage';

/** Creates a mesh project from a vector project's photo and edited contours. Returns its id. */
export async function createMeshFromVector(
  { projects, sourceImages, vectorDocuments, meshes, writer }: Storage,
  vectorProjectId: string,
  formatName: NameFormatter,
): Promise<string> {
  const vectorProject = await projects.getProject(vectorProjectId);
  const { photo, calibration, mmPerPx } = await sourceImages.getSourceImage(
    vectorProjectId,
    'single',
  );
  const vectorDocument = await vectorDocuments.getDocument(vectorProjectId);
  const id = writer.createUuid();
  const path = sourceImages.createPhotoPath(id);
  const design: MeshDesign = {
    ...EMPTY_MESH_DESIGN,
    views: [
      { label: 'front', photo: { ...photo, path }, calibration, mmPerPx, quarterTurnCount: 0 },
    ],
    outline: vectorDocument && { ...vectorDocument, kerfMm: 0, router: null, fitClearanceMm: 0 },
  };

  await projects.createProject(
    { id, name: await projects.findUnusedName(vectorProject.name, formatName), type: 'mesh' },
    { ...meshes.createDesignChange(id, design), newFiles: [{ path, sourcePath: photo.path }] },
  );
  return id;
}
