import type { EngineClient } from '../../engine/client/EngineClient';
import type { SolidSource } from '../../engine/protocol/solidApi';
import type { Storage } from '../../storage/Storage';
import { createSolidSummarySaver } from '../editing';
import type { ParametricContent, ParametricProject } from './useParametricProject';

/** Returns the save function of a parametric project. Its first call creates a new project. */
export function createContentSaver(
  storage: Storage,
  engine: EngineClient,
  { id, isNew, getName }: ParametricProject,
): (content: ParametricContent) => Promise<void> {
  const { writer, projects, parametricModels, printEstimates } = storage;
  const saveSummary = createSolidSummarySaver(storage, engine, id);
  let isStored = !isNew;
  let source: Extract<SolidSource, { kind: 'preset' }> | null = null;

  return async ({ design, printSettings }) => {
    const { model } = design;
    const name = getName(model.preset);
    const changes = [
      parametricModels.createDesignChange(id, design),
      printEstimates.createSettingsChange(id, printSettings),
    ];
    if (isStored) {
      await writer.commitEdit(id, projects.createNameChange(id, name), ...changes);
    } else {
      await projects.createProject({ id, name, type: 'parametric' }, ...changes);
      isStored = true;
    }
    if (source?.model !== model) {
      source = { kind: 'preset', model };
    }
    saveSummary(source, printSettings);
  };
}
