import type { SqlDatabase, SqlStatement } from '../platform/database/SqlDatabase';
import { createInsert } from './statements';

export class ExportLogRepository {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly database: SqlDatabase,
    private readonly createUuid: () => string,
  ) {}

  /** Records one completed export. `format` is its file extension. */
  async recordExport(projectId: string, format: string): Promise<void> {
    const now = new Date();
    await this.database.runTransaction([
      createInsert('export_log', {
        id: this.createUuid(),
        project_id: projectId,
        format,
        created_at: now.toISOString(),
        local_date: formatLocalDate(now),
      }),
    ]);
    this.listeners.forEach((listener) => listener());
  }

  /** Counts the exports whose local date, when they were made, is the phone's date now. */
  countExportsToday(): Promise<number> {
    return this.queryCount({
      sql: 'SELECT COUNT(*) AS export_count FROM export_log WHERE local_date = ?',
      parameters: [formatLocalDate(new Date())],
    });
  }

  countAllExports(): Promise<number> {
    return this.queryCount({ sql: 'SELECT COUNT(*) AS export_count FROM export_log' });
  }

  /** Returns the member of `formats` that was exported last, from any project, or null. */
  async findLastFormat<Format extends string>(formats: readonly Format[]): Promise<Format | null> {
    const rows = await this.database.queryRows({
      sql: `SELECT format FROM export_log WHERE format IN (${formats.map(() => '?').join(', ')})
        ORDER BY rowid DESC LIMIT 1`,
      parameters: formats,
    });
    return formats.find((format) => format === rows.at(0)?.format) ?? null;
  }

  /** Calls `listener` after each recorded export. Returns the function that removes it. */
  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async queryCount(statement: SqlStatement): Promise<number> {
    const [row] = await this.database.queryRows(statement);
    return Number(row.export_count);
  }
}

/** Returns the calendar day of `date` in the phone's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
