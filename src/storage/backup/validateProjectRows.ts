import type { SqlDatabase, SqlRow } from '../../platform/database/SqlDatabase';
import { parseMeshRow } from '../MeshRepository';
import { parseParametricRow } from '../ParametricModelRepository';
import { parseProjectRow, validateProjectName } from '../ProjectRepository';
import { listFilePaths, type ProjectRows } from '../projectRows';
import { getProjectDirectory, PROJECT_TABLES } from '../projectTables';
import { parseSourceImageRow } from '../SourceImageRepository';
import { parseDocumentRows } from '../VectorDocumentRepository';
import { FILE_NAME_PATTERN } from './backupFormat';

interface Column {
  readonly name: string;
  readonly valueType: 'string' | 'number';
  readonly isRequired: boolean;
  readonly isKey: boolean;
}

type ColumnsByTable = Readonly<Record<string, readonly Column[]>>;

export async function readColumns(database: SqlDatabase): Promise<ColumnsByTable> {
  const columnsByTable: Record<string, Column[]> = {};
  for (const table of PROJECT_TABLES) {
    const rows = await database.queryRows({ sql: `PRAGMA table_info(${table.name})` });
    columnsByTable[table.name] = rows.map((row) => ({
      name: String(row.name),
      valueType: row.type === 'TEXT' ? 'string' : 'number',
      isRequired: row.notnull === 1,
      isKey: row.pk !== 0,
    }));
  }
  return columnsByTable;
}

function validateKeys(description: string, value: object, expectedKeys: readonly string[]): void {
  const keys = Object.keys(value);
  if (keys.length !== expectedKeys.length || keys.some((key) => !expectedKeys.includes(key))) {
    throw new TypeError(`${description} must be ${expectedKeys.join()}, received ${keys.join()}`);
  }
}

/** Column names become SQL text, so this check also keeps a backup's content out of the statements. */
function validateTable(table: string, rows: readonly SqlRow[], columns: readonly Column[]): void {
  const columnNames = columns.map(({ name }) => name);
  for (const row of rows) {
    validateKeys(`The columns of ${table}`, row, columnNames);
    for (const { name, valueType, isRequired } of columns) {
      const value = row[name];
      const isValid = valueType === 'number' ? Number.isFinite(value) : typeof value === 'string';
      if (!isValid && (isRequired || value !== null)) {
        throw new TypeError(`${table}.${name} must be a ${valueType}, received ${value}`);
      }
    }
  }
  const keyColumns = columns.filter(({ isKey }) => isKey);
  const keys = rows.map((row) => JSON.stringify(keyColumns.map(({ name }) => row[name])));
  if (new Set(keys).size < keys.length) {
    throw new RangeError(`The primary keys of ${table} must be unique`);
  }
}

function validatePaths(projectId: string, rows: ProjectRows): void {
  const prefix = `${getProjectDirectory(projectId)}/`;
  for (const path of listFilePaths(rows)) {
    if (!path.startsWith(prefix) || !FILE_NAME_PATTERN.test(path.slice(prefix.length))) {
      throw new RangeError(`path must name a file in ${prefix}, received "${path}"`);
    }
  }
}

/** Applies the checks with which the repositories read these rows. */
function validateRecords(rows: ProjectRows): void {
  const project = parseProjectRow(rows.projects[0]);
  validateProjectName(project.name);
  rows.source_images.forEach((row) => parseSourceImageRow(row));
  rows.vector_settings.forEach((row) => parseDocumentRows(row, rows.vector_paths));
  rows.meshes.forEach((row) => parseMeshRow(row));
  if (project.type === 'parametric') {
    parseParametricRow(rows.parametric_models[0]);
  }
  if (project.type === 'vector' && !rows.source_images.some((row) => row.view_label === 'single')) {
    throw new RangeError('A vector project must have a source image with view_label "single"');
  }
}

/** Throws unless `rows` are exactly one readable project with the id `projectId`. */
export function validateProjectRows(
  projectId: string,
  rows: ProjectRows,
  columnsByTable: ColumnsByTable,
): void {
  validateKeys('The tables', rows, Object.keys(columnsByTable));
  for (const { name, projectIdColumn } of PROJECT_TABLES) {
    validateTable(name, rows[name], columnsByTable[name]);
    if (rows[name].some((row) => row[projectIdColumn] !== projectId)) {
      throw new RangeError(`${name}.${projectIdColumn} must be "${projectId}" in every row`);
    }
  }
  validatePaths(projectId, rows);
  validateRecords(rows);
}
