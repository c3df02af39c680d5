import type { SqlDatabase, SqlRow, SqlStatement, SqlValue } from '../platform/database/SqlDatabase';
import { getProjectDirectory, PROJECT_TABLES } from './projectTables';
import type { NewFile, ProjectChange } from './ProjectWriter';
import { createInsert, createSelect } from './statements';

/** All rows of one project, by table name. */
export type ProjectRows = Readonly<Record<string, readonly SqlRow[]>>;

export async function readProjectRows(
  database: SqlDatabase,
  projectId: string,
): Promise<ProjectRows> {
  const rowsByTable: Record<string, SqlRow[]> = {};
  for (const { name, projectIdColumn } of PROJECT_TABLES) {
    rowsByTable[name] = await database.queryRows(
      createSelect(name, { [projectIdColumn]: projectId }),
    );
  }
  return rowsByTable;
}

/** Returns each path that `rowsByTable` refer to, once. */
export function listFilePaths(rowsByTable: ProjectRows): string[] {
  const values = PROJECT_TABLES.flatMap(({ name, pathColumns }) =>
    rowsByTable[name].flatMap((row) => pathColumns.map((column) => row[column])),
  );
  return [...new Set(values.filter((value) => typeof value === 'string'))];
}

/** Returns the change that inserts `rowsByTable` as the project `copyId`, with copies of its files. */
export function createCopyChange(rowsByTable: ProjectRows, copyId: string): ProjectChange {
  const statements: SqlStatement[] = [];
  const filesByPath = new Map<string, NewFile>();
  for (const { name, projectIdColumn, pathColumns } of PROJECT_TABLES) {
    for (const row of rowsByTable[name]) {
      const copiedRow: Record<string, SqlValue> = { ...row, [projectIdColumn]: copyId };
      for (const column of pathColumns) {
        const sourcePath = row[column];
        if (typeof sourcePath === 'string') {
          const path = `${getProjectDirectory(copyId)}/${sourcePath.split('/').pop()}`;
          copiedRow[column] = path;
          filesByPath.set(path, { path, sourcePath });
        }
      }
      statements.push(createInsert(name, copiedRow));
    }
  }
  return { statements, newFiles: [...filesByPath.values()] };
}
