import { type } from 'arktype';

import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { createSelect, createUpsert } from './statements';

const stateSchema = type("'absent' | 'downloading' | 'paused' | 'ready' | 'failed'");

export type ModelFileState = typeof stateSchema.infer;

interface ModelFileIdentity {
  readonly id: string;
  readonly name: string;
  readonly version: string;
  readonly sizeBytes: number;
  readonly sha256: string;
}

export const MODEL_FILES_DIRECTORY = 'models';

export function getModelFileDirectory({ id }: ModelFileIdentity): string {
  return `${MODEL_FILES_DIRECTORY}/${id}`;
}

/** The file grows at this path while it downloads. Only the state `ready` makes it usable. */
export function getModelFilePath(model: ModelFileIdentity): string {
  return `${getModelFileDirectory(model)}/model.onnx`;
}

export class ModelFileRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** A record that is invalid, or that describes another version's content, counts as `absent`. */
  async getState({ id, sha256 }: ModelFileIdentity): Promise<ModelFileState> {
    const [row] = await this.database.queryRows(createSelect('model_files', { id, sha256 }));
    const state = row?.state;
    return stateSchema.allows(state) ? state : 'absent';
  }

  saveState(model: ModelFileIdentity, state: ModelFileState): Promise<void> {
    const row = {
      id: model.id,
      name: model.name,
      version: model.version,
      size_bytes: model.sizeBytes,
      sha256: model.sha256,
      local_path: state === 'ready' ? getModelFilePath(model) : null,
      state,
    };
    return this.database.runTransaction([createUpsert('model_files', row)]);
  }
}
