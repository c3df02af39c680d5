import { useLingui } from '@lingui/react/macro';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { ParametricDesign } from '../../core/presets/parametricDesign';
import { createModel, PRESET_IDS, type PresetId } from '../../core/presets/parametricModel';
import { DEFAULT_PRINT_SETTINGS, type PrintSettings } from '../../core/print/printSettings';
import { createUnusedName } from '../../storage/projectNames';
import { useStorage } from '../../storage/StorageContext';
import { PRESET_LABELS } from './labels';

/** Everything that the editor saves. */
export interface ParametricContent {
  readonly design: ParametricDesign;
  readonly printSettings: PrintSettings;
}

export interface ParametricProject {
  readonly id: string;
  /** A new project is not stored until it is edited or exported. */
  readonly isNew: boolean;
  readonly initialContent: ParametricContent;
  /** A new project is named after its preset; a stored one keeps its name. */
  getName(preset: PresetId): string;
}

/** Loads the project once. Without `projectId`, it prepares a new one. */
export function useParametricProject(projectId?: string): UseQueryResult<ParametricProject> {
  const { t } = useLingui();
  const { projects, parametricModels, printEstimates, writer } = useStorage();
  const editorId = useId();

  async function loadProject(id: string): Promise<ParametricProject> {
    const { name } = await projects.getProject(id);
    const initialContent = {
      design: await parametricModels.getDesign(id),
      printSettings: await printEstimates.getSettings(id),
    };
    return { id, isNew: false, initialContent, getName: () => name };
  }

  async function prepareProject(): Promise<ParametricProject> {
    const usedNames = (await projects.listProjects()).map(({ name }) => name);
    return {
      id: writer.createUuid(),
      isNew: true,
      initialContent: {
        design: { model: createModel(PRESET_IDS[0]), inactiveModels: [] },
        printSettings: DEFAULT_PRINT_SETTINGS,
      },
      getName: (preset) =>
        createUnusedName(t(PRESET_LABELS[preset]), usedNames, (label, ordinal) =>
          ordinal === 1 ? label : `${label} ${ordinal}`,
        ),
    };
  }

  return useQuery({
    queryKey: ['parametric-editor', editorId, projectId],
    queryFn: () => (projectId === undefined ? prepareProject() : loadProject(projectId)),
    staleTime: Infinity,
  });
}
