import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { createInsert } from './statements';

export class ExportLogRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly createUuid: () => string,
  ) {}

  /** Records one completed export. `format` is its file extension. */
  recordExport(projectId: string, format: string): Promise<void> {
    const now = new Date();
    return this.database.runTransaction([
      createInsert('export_log', {
        id: this.createUuid(),
        project_id: projectId,
        format,
        created_at: now.toISOString(),
        local_date: formatLocalDate(now),
      }),
    ]);
  }
}

/** Returns the calendar day of `date` in the phone's time zone, as YYYY-MM-DD. */
function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
