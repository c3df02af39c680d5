import { type } from 'arktype';

import { SCHEMA_VERSION } from '../migrations';
import type { ProjectRows } from '../projectRows';
import { getProjectDirectory } from '../projectTables';
import { BackupError } from './BackupError';

export const INDEX_ENTRY_NAME = 'photo-cad-backup.json';

/** Neither pattern admits a separator or a parent directory. */
const PROJECT_ID_PATTERN = /^[\w-]{1,64}$/;
export const FILE_NAME_PATTERN = /^[\w-]{1,64}\.\w{1,16}$/;

/** Entry N upgrades the rows of schema version N + 1. Each later migration of the database adds one. */
export const ROW_MIGRATIONS: readonly ((rows: ProjectRows) => ProjectRows)[] = [];

const versionSchema = type({ schemaVersion: 'number.integer >= 1' });

const indexSchema = versionSchema.and({
  projectIds: type(PROJECT_ID_PATTERN)
    .array()
    .atLeastLength(1)
    .narrow((ids) => new Set(ids).size === ids.length),
});

const recordsSchema = type({
  fileNames: type(FILE_NAME_PATTERN).array(),
  rows: { '[string]': type({ '[string]': 'string | number | null' }).array() },
});

type BackupIndex = typeof indexSchema.infer;

export interface ProjectRecords {
  /** The files in the backup. A record can also name a file that was already missing. */
  readonly fileNames: readonly string[];
  readonly rows: ProjectRows;
}

export function getRecordsEntryName(projectId: string): string {
  return `${getProjectDirectory(projectId)}.json`;
}

export function formatIndex(projectIds: string[]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, projectIds } satisfies BackupIndex);
}

/** Runs `parse` over the content of a backup, and reports any failure as damage. */
export function parseBackupContent<Value>(description: string, parse: () => Value): Value {
  try {
    return parse();
  } catch (cause) {
    throw new BackupError('damaged', `Could not parse ${description}: ${String(cause)}`, { cause });
  }
}

export function parseIndex(text: string): BackupIndex {
  const json = parseBackupContent(INDEX_ENTRY_NAME, () => versionSchema.assert(JSON.parse(text)));
  // A later release may have changed every other field.
  if (json.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${json.schemaVersion}`,
    );
  }
  return parseBackupContent(INDEX_ENTRY_NAME, () => indexSchema.assert(json));
}

/** Parses records that were written at `schemaVersion`, and upgrades them to the current one. */
export function parseRecords(text: string, schemaVersion: number): ProjectRecords {
  return parseBackupContent('the records of a project', () => {
    const { fileNames, rows } = recordsSchema.assert(JSON.parse(text));
    return {
      fileNames: [...new Set(fileNames)],
      rows: ROW_MIGRATIONS.slice(schemaVersion - 1).reduce<ProjectRows>(
        (currentRows, migrateRows) => migrateRows(currentRows),
        rows,
      ),
    };
  });
}
