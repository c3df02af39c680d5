import { SCHEMA_VERSION } from '../src/storage/migrations';
import type { Scenario } from './scenario';
import type { SqlJsDatabase } from './SqlJsDatabase';

/** Makes the app's start-up find `database` in the state `state`. */
export function applyDatabaseScenario(database: SqlJsDatabase, state: Scenario['database']): void {
  database.isUnreadable = state === 'unreadable';
  database.isDiskFull = state === 'full';
  database.reportedVersion = state === 'newer' ? SCHEMA_VERSION + 1 : null;
}
