import { type } from 'arktype';

import type { SqlDatabase, SqlRow } from '../platform/database/SqlDatabase';
import { createUpsert } from './statements';

const preferencesSchema = type({
  /** A language code, or null to follow the phone. */
  language: 'string | null',
  appearance: "'system' | 'light' | 'dark'",
  units: "'mm' | 'in'",
  defaultKerfMm: 'number >= 0',
  adConsent: "'unknown' | 'granted' | 'denied'",
});

export type Preferences = Readonly<typeof preferencesSchema.infer>;

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  appearance: 'system',
  units: 'mm',
  defaultKerfMm: 0,
  adConsent: 'unknown',
};

const parseJson = type('string.json.parse');

/** The preferences, held in memory so that reading them is synchronous. */
export class PreferenceStore {
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly database: SqlDatabase,
    private preferences: Preferences,
  ) {}

  static async loadPreferences(database: SqlDatabase): Promise<PreferenceStore> {
    const rows = await database.queryRows({ sql: 'SELECT * FROM preferences' });
    return new PreferenceStore(database, rows.reduce(applyPreferenceRow, DEFAULT_PREFERENCES));
  }

  readonly getPreferences = (): Preferences => this.preferences;

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Takes effect once it is stored, so a failed save changes nothing. */
  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    await this.database.runTransaction(
      Object.entries(changes).map(([name, value]) =>
        createUpsert('preferences', { name, value_json: JSON.stringify(value) }),
      ),
    );
    this.preferences = { ...this.preferences, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

/** An invalid row leaves its preference at the default. */
function applyPreferenceRow(preferences: Preferences, row: SqlRow): Preferences {
  const candidate = { ...preferences, [String(row.name)]: parseJson(row.value_json) };
  return preferencesSchema.allows(candidate) ? candidate : preferences;
}
