import type { PrintEstimate } from '../core/print/printEstimate';
import {
  DEFAULT_PRINT_SETTINGS,
  DENSITIES_GCM3,
  PRINT_SETTINGS_SCHEMA,
  type PrintSettings,
} from '../core/print/printSettings';
import type { SqlDatabase } from '../platform/database/SqlDatabase';
import type { ProjectChange } from './ProjectWriter';
import { createSelect, createUpdate, createUpsert } from './statements';

export class PrintEstimateRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Missing or invalid settings give the defaults, because the part itself is unaffected. */
  async getSettings(projectId: string): Promise<PrintSettings> {
    const [row] = await this.database.queryRows(
      createSelect('print_estimates', { project_id: projectId }),
    );
    const settings = row && {
      material: row.material,
      infillPct: row.infill_percent,
      layerMm: row.layer_mm,
      walls: row.wall_count,
      nozzleMm: row.nozzle_mm,
      speedProfile: row.speed_profile,
    };
    return PRINT_SETTINGS_SCHEMA.allows(settings) ? settings : DEFAULT_PRINT_SETTINGS;
  }

  /** Stores `settings`, and clears the figures until `createEstimateChange` supplies new ones. */
  createSettingsChange(projectId: string, settings: PrintSettings): ProjectChange {
    const row = {
      project_id: projectId,
      material: settings.material,
      density_gcm3: DENSITIES_GCM3[settings.material],
      infill_percent: settings.infillPct,
      layer_mm: settings.layerMm,
      wall_count: settings.walls,
      nozzle_mm: settings.nozzleMm,
      speed_profile: settings.speedProfile,
      grams: null,
      metres: null,
      minutes: null,
    };
    return { statements: [createUpsert('print_estimates', row)] };
  }

  createEstimateChange(projectId: string, estimate: PrintEstimate): ProjectChange {
    const { grams, metres, minutes } = estimate;
    const filter = { project_id: projectId };
    return { statements: [createUpdate('print_estimates', { grams, metres, minutes }, filter)] };
  }
}
