import type { SqlDatabase } from '../platform/database/SqlDatabase';

const PROJECT_ID_COLUMN = 'project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE';

/** Entry N upgrades `user_version` N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      type TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      light_thumbnail_path TEXT,
      dark_thumbnail_path TEXT,
      calibrated INTEGER NOT NULL,
      has_seen_accuracy_reminder INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE source_images (
      ${PROJECT_ID_COLUMN},
      id TEXT NOT NULL,
      path TEXT NOT NULL,
      view_label TEXT NOT NULL,
      width_px INTEGER NOT NULL,
      height_px INTEGER NOT NULL,
      focal_length_35mm REAL,
      calibration_method TEXT,
      reference_json TEXT,
      thickness_mm REAL,
      mm_per_px REAL,
      quarter_turn_count INTEGER NOT NULL DEFAULT 0,
      guide_json TEXT,
      PRIMARY KEY (project_id, view_label)
    )`,
    `CREATE TABLE vector_settings (
      ${PROJECT_ID_COLUMN} PRIMARY KEY,
      threshold INTEGER,
      smoothing INTEGER NOT NULL,
      min_area_px2 INTEGER,
      kerf_mm REAL NOT NULL,
      has_typed_scale INTEGER NOT NULL DEFAULT 0,
      details_json TEXT NOT NULL
    )`,
    `CREATE TABLE vector_paths (
      ${PROJECT_ID_COLUMN},
      path_index INTEGER NOT NULL,
      id TEXT NOT NULL,
      svg_path_data TEXT NOT NULL,
      enabled INTEGER NOT NULL,
      kerf_mode TEXT NOT NULL,
      closed INTEGER NOT NULL,
      PRIMARY KEY (project_id, path_index)
    )`,
    `CREATE TABLE meshes (
      ${PROJECT_ID_COLUMN} PRIMARY KEY,
      file_path TEXT,
      file_unit TEXT,
      is_repaired INTEGER NOT NULL,
      details_json TEXT NOT NULL,
      vertex_count INTEGER,
      triangle_count INTEGER,
      volume_mm3 REAL,
      bbox_mm_json TEXT,
      manifold INTEGER,
      open_edge_count INTEGER
    )`,
    `CREATE TABLE parametric_models (
      ${PROJECT_ID_COLUMN} PRIMARY KEY,
      preset TEXT NOT NULL,
      params_json TEXT NOT NULL,
      inactive_models_json TEXT NOT NULL
    )`,
    `CREATE TABLE print_estimates (
      ${PROJECT_ID_COLUMN} PRIMARY KEY,
      material TEXT NOT NULL,
      density_gcm3 REAL NOT NULL,
      infill_percent INTEGER NOT NULL,
      layer_mm REAL NOT NULL,
      wall_count INTEGER NOT NULL,
      nozzle_mm REAL NOT NULL,
      speed_profile TEXT NOT NULL,
      grams REAL,
      metres REAL,
      minutes INTEGER
    )`,
    // No foreign key: an export still counts after its project is deleted.
    `CREATE TABLE export_log (
      id TEXT PRIMARY KEY NOT NULL,
      project_id TEXT NOT NULL,
      format TEXT NOT NULL,
      created_at TEXT NOT NULL,
      local_date TEXT NOT NULL
    )`,
    'CREATE INDEX export_log_by_local_date ON export_log (local_date)',
    `CREATE TABLE model_files (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      version TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      sha256 TEXT NOT NULL,
      local_path TEXT,
      state TEXT NOT NULL
    )`,
    `CREATE TABLE entitlement (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      is_pro INTEGER NOT NULL,
      plan TEXT,
      expires_at TEXT,
      checked_at TEXT NOT NULL
    )`,
    'CREATE TABLE preferences (name TEXT PRIMARY KEY NOT NULL, value_json TEXT NOT NULL)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** The database was written by a later release, so this one must not touch it. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.queryRows({ sql: 'PRAGMA user_version' });
  const storedVersion = Number(row.user_version);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerDatabaseError(
      `user_version must be at most ${SCHEMA_VERSION}, received ${storedVersion}`,
    );
  }
  if (storedVersion < SCHEMA_VERSION) {
    const pendingSql = MIGRATIONS.slice(storedVersion).flat();
    await database.runTransaction(
      [...pendingSql, `PRAGMA user_version = ${SCHEMA_VERSION}`].map((sql) => ({ sql })),
    );
  }
}
