import { type } from 'arktype';

import type { ColorScheme } from '../core/rendering/colors';
import type { SqlDatabase, SqlRow } from '../platform/database/SqlDatabase';
import { DamagedProjectError, parseStoredRecord } from './DamagedProjectError';
import { createUnusedName, MAX_PROJECT_NAME_LENGTH, type NameFormatter } from './projectNames';
import { createCopyChange, readProjectRows } from './projectRows';
import type { ProjectChange, ProjectWriter } from './ProjectWriter';
import { createDelete, createInsert, createSelect, createUpdate } from './statements';

export type ProjectType = 'vector' | 'mesh' | 'parametric';

export interface Project {
  readonly id: string;
  readonly name: string;
  readonly type: ProjectType;
  readonly createdAt: Date;
  readonly updatedAt: Date;
  readonly thumbnailPaths: Readonly<Record<ColorScheme, string>> | null;
  readonly calibrated: boolean;
  readonly hasSeenAccuracyReminder: boolean;
}

/** A project whose own record is invalid. It can only be deleted. */
export interface DamagedProject {
  readonly id: string;
  readonly name: string;
  readonly type: 'damaged';
}

type NewProject = Pick<Project, 'id' | 'name' | 'type'>;

const projectRowSchema = type({
  id: 'string',
  name: 'string > 0',
  type: "'vector' | 'mesh' | 'parametric'",
  created_at: 'string.date.iso',
  updated_at: 'string.date.iso',
  light_thumbnail_path: 'string | null',
  dark_thumbnail_path: 'string | null',
  calibrated: '0 | 1',
  has_seen_accuracy_reminder: '0 | 1',
});

export class ProjectRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly writer: ProjectWriter,
  ) {}

  /** Returns all projects, most recently edited first. */
  async listProjects(): Promise<(Project | DamagedProject)[]> {
    const rows = await this.database.queryRows({
      sql: 'SELECT * FROM projects ORDER BY updated_at DESC, rowid DESC',
    });
    return rows.map((row) =>
      projectRowSchema.allows(row)
        ? parseProjectRow(row)
        : { id: String(row.id), name: String(row.name), type: 'damaged' },
    );
  }

  async getProject(projectId: string): Promise<Project> {
    const [row] = await this.database.queryRows(createSelect('projects', { id: projectId }));
    if (!row) {
      throw new DamagedProjectError(`Project ${projectId} does not exist`);
    }
    return parseStoredRecord(projectId, () => parseProjectRow(row));
  }

  /** Returns the first name that no project has. See `createUnusedName`. */
  async findUnusedName(name: string, formatName: NameFormatter): Promise<string> {
    const existingNames = (await this.listProjects()).map((project) => project.name);
    return createUnusedName(name, existingNames, formatName);
  }

  /** Creates `project` together with its first content, such as a photo, in one atomic save. */
  async createProject(project: NewProject, ...content: readonly ProjectChange[]): Promise<void> {
    const now = new Date().toISOString();
    const row = {
      id: project.id,
      name: validateProjectName(project.name),
      type: project.type,
      created_at: now,
      updated_at: now,
      calibrated: Number(project.type === 'parametric'),
    };
    const insertion = { statements: [createInsert('projects', row)] };
    await this.writer.commitChanges(project.id, insertion, ...content);
  }

  createNameChange(projectId: string, name: string): ProjectChange {
    const columns = { name: validateProjectName(name) };
    return { statements: [createUpdate('projects', columns, { id: projectId })] };
  }

  async renameProject(projectId: string, name: string): Promise<void> {
    await this.writer.commitEdit(projectId, this.createNameChange(projectId, name));
  }

  /** Copies every record and file of a project. Returns the id of the copy. */
  async duplicateProject(projectId: string, name: string): Promise<string> {
    const copyId = this.writer.createUuid();
    const columns = {
      name: validateProjectName(name),
      created_at: new Date().toISOString(),
      has_seen_accuracy_reminder: 0,
    };
    const rows = await this.writer.readConsistently(() =>
      readProjectRows(this.database, projectId),
    );
    await this.writer.commitEdit(copyId, createCopyChange(rows, copyId), {
      statements: [createUpdate('projects', columns, { id: copyId })],
    });
    return copyId;
  }

  deleteProject(projectId: string): Promise<void> {
    return this.writer.commitChanges(projectId, {
      statements: [createDelete('projects', { id: projectId })],
    });
  }

  markAccuracyReminderSeen(projectId: string): Promise<void> {
    return this.writer.commitChanges(projectId, {
      statements: [createUpdate('projects', { has_seen_accuracy_reminder: 1 }, { id: projectId })],
    });
  }
}

export function validateProjectName(name: string): string {
  const trimmedName = name.trim();
  const length = [...trimmedName].length;
  if (length < 1 || length > MAX_PROJECT_NAME_LENGTH) {
    throw new RangeError(
      `name must have 1–${MAX_PROJECT_NAME_LENGTH} characters, received ${length}`,
    );
  }
  return trimmedName;
}

export function parseProjectRow(storedRow: SqlRow): Project {
  const row = projectRowSchema.assert(storedRow);
  const { light_thumbnail_path: light, dark_thumbnail_path: dark } = row;
  return {
    id: row.id,
    name: row.name,
    type: row.type,
    createdAt: new Date(row.created_at),
    updatedAt: new Date(row.updated_at),
    thumbnailPaths: light !== null && dark !== null ? { light, dark } : null,
    calibrated: row.calibrated === 1,
    hasSeenAccuracyReminder: row.has_seen_accuracy_reminder === 1,
  };
}
