import type { ParametricDesign } from '../core/presets/parametricDesign';
import { PARAMETRIC_MODEL_SCHEMA } from '../core/presets/validation';
import type { SqlDatabase, SqlRow } from '../platform/database/SqlDatabase';
import { parseStoredRecord } from './DamagedProjectError';
import type { ProjectChange } from './ProjectWriter';
import { createSelect, createUpsert } from './statements';

export class ParametricModelRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Rejects with `DamagedProjectError` when the design is missing or cannot be built. */
  async getDesign(projectId: string): Promise<ParametricDesign> {
    const [row] = await this.database.queryRows(
      createSelect('parametric_models', { project_id: projectId }),
    );
    return parseStoredRecord(projectId, () => parseParametricRow(row));
  }

  createDesignChange(projectId: string, design: ParametricDesign): ProjectChange {
    const row = {
      project_id: projectId,
      preset: design.model.preset,
      params_json: JSON.stringify(design.model.params),
      inactive_models_json: JSON.stringify(design.inactiveModels),
    };
    return { statements: [createUpsert('parametric_models', row)] };
  }
}

export function parseParametricRow(row: SqlRow): ParametricDesign {
  return {
    model: PARAMETRIC_MODEL_SCHEMA.assert({
      preset: row.preset,
      params: JSON.parse(String(row.params_json)),
    }),
    inactiveModels: PARAMETRIC_MODEL_SCHEMA.array().assert(
      JSON.parse(String(row.inactive_models_json)),
    ),
  };
}
