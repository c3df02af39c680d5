import type { Base64 } from '../core/base64';
import type { Thumbnails } from '../core/rendering/thumbnail';
import type { SqlDatabase, SqlStatement } from '../platform/database/SqlDatabase';
import type { FileStore } from '../platform/files/FileStore';
import { getProjectDirectory, PROJECT_TABLES, PROJECTS_DIRECTORY } from './projectTables';
import { createUpdate } from './statements';

export type NewFile =
  | { readonly path: string; readonly data: Base64 }
  | { readonly path: string; readonly sourcePath: string };

/** A part of one atomic save. */
export interface ProjectChange {
  readonly statements: readonly SqlStatement[];
  /** Files at unused paths, which `statements` refer to. */
  readonly newFiles?: readonly NewFile[];
}

const REFERENCED_PATHS_SQL = PROJECT_TABLES.flatMap(({ name, projectIdColumn, pathColumns }) =>
  pathColumns.map(
    (column) =>
      `SELECT ${column} AS path FROM ${name} WHERE ${projectIdColumn} = ? AND ${column} IS NOT NULL`,
  ),
);

/**
 * Saves projects atomically. A file is never overwritten: new files are written first, one
 * transaction then refers to them, and unreferenced files are deleted last. An interruption at any
 * step therefore leaves the last save, and at worst files that `deleteOrphanFiles` removes.
 */
export class ProjectWriter {
  private lastTask: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();
  private readonly retainedPathsByOwner = new Map<object, Set<string>>();

  constructor(
    private readonly database: SqlDatabase,
    private readonly files: FileStore,
    readonly createUuid: () => string,
  ) {}

  /** Calls `listener` after each committed change. Returns the function that unsubscribes. */
  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  createFilePath(projectId: string, extension: string): string {
    return `${getProjectDirectory(projectId)}/${this.createUuid()}.${extension}`;
  }

  createThumbnailChange(projectId: string, thumbnails: Thumbnails): ProjectChange {
    const lightPath = this.createFilePath(projectId, 'png');
    const darkPath = this.createFilePath(projectId, 'png');
    const columns = { light_thumbnail_path: lightPath, dark_thumbnail_path: darkPath };
    return {
      statements: [createUpdate('projects', columns, { id: projectId })],
      newFiles: [
        { path: lightPath, data: thumbnails.light },
        { path: darkPath, data: thumbnails.dark },
      ],
    };
  }

  /** Commits `changes` as an edit by the user, which updates the project's date. */
  commitEdit(projectId: string, ...changes: readonly ProjectChange[]): Promise<void> {
    const columns = { updated_at: new Date().toISOString() };
    return this.commitChanges(projectId, ...changes, {
      statements: [createUpdate('projects', columns, { id: projectId })],
    });
  }

  commitChanges(projectId: string, ...changes: readonly ProjectChange[]): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        for (const file of changes.flatMap(({ newFiles = [] }) => newFiles)) {
          await this.storeFile(file);
        }
        await this.database.runTransaction(changes.flatMap(({ statements }) => statements));
        this.listeners.forEach((listener) => listener());
      } finally {
        await this.deleteUnreferencedFiles(projectId);
      }
    });
  }

  /**
   * Protects a file from deletion while no record refers to it, until `releaseFiles(owner)`. An
   * import needs this before its first save, and an undo history for the files that it can restore.
   */
  retainFile(owner: object, path: string): void {
    const paths = this.retainedPathsByOwner.get(owner) ?? new Set();
    this.retainedPathsByOwner.set(owner, paths.add(path));
  }

  /** Ends the protection of `owner`'s files, and deletes the project's unreferenced ones. */
  async releaseFiles(owner: object, projectId: string): Promise<void> {
    if (this.retainedPathsByOwner.delete(owner)) {
      await this.enqueueTask(() => this.deleteUnreferencedFiles(projectId));
    }
  }

  /** Runs `read` between saves, so that several queries see one state. */
  readConsistently<Result>(read: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(read);
  }

  /** Deletes the files that interrupted saves left. Yields to other saves after each project. */
  async deleteOrphanFiles(): Promise<void> {
    for (const projectId of await this.files.listNames(PROJECTS_DIRECTORY)) {
      await this.enqueueTask(() => this.deleteUnreferencedFiles(projectId));
    }
  }

  /** The copy of a missing file is missing too, so a project that lost its photo can be duplicated. */
  private async storeFile(file: NewFile): Promise<void> {
    if ('data' in file) {
      await this.files.writeFile(file.path, file.data);
    } else if ((await this.files.getByteCount(file.sourcePath)) !== null) {
      await this.files.copyFile(file.sourcePath, file.path);
    }
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }

  private listRetainedPaths(directory: string): string[] {
    return [...this.retainedPathsByOwner.values()]
      .flatMap((paths) => [...paths])
      .filter((path) => path.startsWith(`${directory}/`));
  }

  /** Never rejects: the outcome of the save is already decided, and the next launch tries again. */
  private async deleteUnreferencedFiles(projectId: string): Promise<void> {
    const directory = getProjectDirectory(projectId);
    try {
      const rows = await this.database.queryRows({
        sql: REFERENCED_PATHS_SQL.join(' UNION '),
        parameters: REFERENCED_PATHS_SQL.map(() => projectId),
      });
      const keptPaths = new Set([
        ...rows.map(({ path }) => path),
        ...this.listRetainedPaths(directory),
      ]);
      const paths =
        keptPaths.size === 0
          ? [directory]
          : (await this.files.listNames(directory)).map((name) => `${directory}/${name}`);
      for (const path of paths.filter((candidate) => !keptPaths.has(candidate))) {
        await this.files.deletePath(path);
      }
    } catch (error) {
      console.warn(`Could not delete the unreferenced files of ${directory}`, error);
    }
  }
}
