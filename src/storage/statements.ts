import type { SqlRow, SqlStatement } from '../platform/database/SqlDatabase';

// Table and column names are interpolated, so they must come from code and never from input.

export function createInsert(table: string, row: SqlRow): SqlStatement {
  const columns = Object.keys(row);
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    parameters: Object.values(row),
  };
}

/** Inserts `row`, or overwrites the row with its primary key. */
export function createUpsert(table: string, row: SqlRow): SqlStatement {
  const { sql, parameters } = createInsert(table, row);
  const assignments = Object.keys(row).map((column) => `${column} = excluded.${column}`);
  return { sql: `${sql} ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`, parameters };
}

export function createUpdate(table: string, changes: SqlRow, filter: SqlRow): SqlStatement {
  return {
    sql: `UPDATE ${table} SET ${formatEqualities(changes, ', ')} WHERE ${formatEqualities(filter, ' AND ')}`,
    parameters: [...Object.values(changes), ...Object.values(filter)],
  };
}

export function createDelete(table: string, filter: SqlRow): SqlStatement {
  return {
    sql: `DELETE FROM ${table} WHERE ${formatEqualities(filter, ' AND ')}`,
    parameters: Object.values(filter),
  };
}

/** Selects the matching rows in insertion order. */
export function createSelect(table: string, filter: SqlRow): SqlStatement {
  return {
    sql: `SELECT * FROM ${table} WHERE ${formatEqualities(filter, ' AND ')} ORDER BY rowid`,
    parameters: Object.values(filter),
  };
}

function formatEqualities(row: SqlRow, separator: string): string {
  return Object.keys(row)
    .map((column) => `${column} = ?`)
    .join(separator);
}
