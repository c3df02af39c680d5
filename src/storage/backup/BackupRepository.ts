import type { SqlDatabase } from '../../platform/database/SqlDatabase';
import { createUnusedName, type NameFormatter } from '../projectNames';
import { createCopyChange, listFilePaths, readProjectRows, type ProjectRows } from '../projectRows';
import type { ProjectWriter } from '../ProjectWriter';
import { createUpdate } from '../statements';
import { parseBackupContent } from './backupFormat';
import { readColumns, validateProjectRows } from './validateProjectRows';

export interface RestoredProject {
  /** The id on this phone. It differs from the one in `rows` when that was taken. */
  readonly projectId: string;
  readonly rows: ProjectRows;
}

/** The database's side of Back up and Restore. */
export class BackupRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly writer: ProjectWriter,
  ) {}

  /** Reads a project between saves. Its files stay until `writer.releaseFiles(owner, projectId)`. */
  readSnapshot(projectId: string, owner: object): Promise<ProjectRows> {
    return this.writer.readConsistently(async () => {
      const rows = await readProjectRows(this.database, projectId);
      listFilePaths(rows).forEach((path) => this.writer.retainFile(owner, path));
      return rows;
    });
  }

  /** Rejects with a `BackupError` unless `rows` are exactly one readable project. */
  async validateRows(projectId: string, rows: ProjectRows): Promise<void> {
    const columnsByTable = await readColumns(this.database);
    parseBackupContent(`project ${projectId}`, () =>
      validateProjectRows(projectId, rows, columnsByTable),
    );
  }

  /** Returns an unused id for a project of a backup, or null when the phone has the same project. */
  async chooseProjectId(projectId: string, rows: ProjectRows): Promise<string | null> {
    const storedRows = await this.writer.readConsistently(() =>
      readProjectRows(this.database, projectId),
    );
    if (storedRows.projects.length === 0) {
      return projectId;
    }
    return JSON.stringify(storedRows) === JSON.stringify(rows) ? null : this.writer.createUuid();
  }

  /**
   * Inserts all `projects`, whose files must exist, in one transaction. One that stands beside a
   * changed version of itself is renamed with `formatName`.
   */
  async insertProjects(
    projects: readonly RestoredProject[],
    formatName: NameFormatter,
  ): Promise<void> {
    const nameRows = await this.database.queryRows({ sql: 'SELECT name FROM projects' });
    const names = nameRows.map(({ name }) => String(name));
    const statements = projects.flatMap(({ projectId, rows }) => {
      const insertions = createCopyChange(rows, projectId).statements;
      const [projectRow] = rows.projects;
      if (projectRow.id === projectId) {
        return insertions;
      }
      const name = createUnusedName(String(projectRow.name), names, formatName);
      names.push(name);
      return [...insertions, createUpdate('projects', { name }, { id: projectId })];
    });
    if (projects.length > 0) {
      await this.writer.commitChanges(projects[0].projectId, { statements });
    }
  }
}
