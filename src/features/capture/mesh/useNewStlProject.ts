import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { EMPTY_MESH_DESIGN } from '../../../core/mesh/meshDesign';
import { useStorage } from '../../../storage/StorageContext';
import { useStlImport, type StlImport } from './useStlImport';

/** Starts a mesh project from an STL file, and names it after the file. */
export function useNewStlProject(onCreated: (projectId: string) => void): StlImport {
  const { t } = useLingui();
  const { projects, meshes, writer } = useStorage();
  const [id] = useState(() => writer.createUuid());

  return useStlImport(id, async (importedFile, fileName) => {
    const baseName = fileName.replace(/\.stl$/i, '').trim() || t`Imported part`;
    const name = await projects.findUnusedName(baseName, (prefix, ordinal) =>
      ordinal === 1 ? prefix : `${prefix} ${ordinal}`,
    );
    const change = meshes.createDesignChange(id, { ...EMPTY_MESH_DESIGN, importedFile });
    await projects.createProject({ id, name, type: 'mesh' }, change);
    onCreated(id);
  });
}
