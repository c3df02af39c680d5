import type { ParametricModel } from '../../core/presets/parametricModel';
import type { EngineClient } from '../../engine/client/EngineClient';
import type { Storage } from '../../storage/Storage';
import { createSolidSummarySaver } from '../editing';
import type { ParametricContent, ParametricProject } from './useParametricProject';

interface ContentSaver {
  /** Its first call creates a new project. */
  readonly saveContent: (content: ParametricContent) => Promise<void>;
  /** Brings the thumbnails and print figures up to the last save, unless they already are. */
  readonly updateSummary: () => void;
}

export function createContentSaver(
  storage: Storage,
  engine: EngineClient,
  { id, isNew, getName }: ParametricProject,
): ContentSaver {
  const { writer, projects, parametricModels, printEstimates } = storage;
  const saveSummary = createSolidSummarySaver(storage, engine, id);
  let isStored = !isNew;
  let unsummarizedContent: ParametricContent | null = null;
  let source: { readonly kind: 'preset'; readonly model: ParametricModel } | null = null;

  async function saveContent(content: ParametricContent): Promise<void> {
    const name = getName(content.design.model.preset);
    const changes = [
      parametricModels.createDesignChange(id, content.design),
      printEstimates.createSettingsChange(id, content.printSettings),
    ];
    if (isStored) {
      await writer.commitEdit(id, projects.createNameChange(id, name), ...changes);
    } else {
      await projects.createProject({ id, name, type: 'parametric' }, ...changes);
      isStored = true;
    }
    unsummarizedContent = content;
  }

  function updateSummary(): void {
    if (unsummarizedContent === null) {
      return;
    }
    const { design, printSettings } = unsummarizedContent;
    unsummarizedContent = null;
    if (source?.model !== design.model) {
      source = { kind: 'preset', model: design.model };
    }
    saveSummary(source, printSettings);
  }

  return { saveContent, updateSummary };
}
