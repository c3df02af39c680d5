import { type } from 'arktype';

import type { SqlDatabase, SqlRow } from '../platform/database/SqlDatabase';
import { PLAN_IDS, type Entitlement } from '../platform/subscription/SubscriptionService';
import { createUpsert } from './statements';

export interface CachedEntitlement extends Entitlement {
  /** ISO 8601: when the store last answered. */
  readonly checkedAt: string;
}

const timestampSchema = type('string').narrow((text) => !Number.isNaN(Date.parse(text)));
const rowSchema = type({
  is_pro: '0 | 1',
  plan: type.enumerated(...PLAN_IDS, null),
  expires_at: timestampSchema.or('null'),
  checked_at: timestampSchema,
});

/** The store's last answer, held in memory so that no export waits for it. */
export class EntitlementStore {
  private readonly listeners = new Set<() => void>();
  private startedCheckCount = 0;
  private appliedCheckIndex = -1;

  private constructor(
    private readonly database: SqlDatabase,
    private entitlement: CachedEntitlement | null,
  ) {}

  static async loadEntitlement(database: SqlDatabase): Promise<EntitlementStore> {
    const [row] = await database.queryRows({ sql: 'SELECT * FROM entitlement' });
    return new EntitlementStore(database, parseEntitlementRow(row));
  }

  /** Returns null until the store has answered once. */
  readonly getEntitlement = (): CachedEntitlement | null => this.entitlement;

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Caches and returns the result of `queryStore`. A rejection changes nothing. Neither does a
   * result that arrives after that of a later check, so a slow check cannot undo a purchase.
   */
  async checkEntitlement(queryStore: () => Promise<Entitlement>): Promise<Entitlement> {
    const checkIndex = this.startedCheckCount++;
    const entitlement = await queryStore();
    if (checkIndex > this.appliedCheckIndex) {
      this.appliedCheckIndex = checkIndex;
      this.entitlement = { ...entitlement, checkedAt: new Date().toISOString() };
      this.listeners.forEach((listener) => listener());
      // A purchase applies on a full disk too. The next check repeats the write.
      await this.database
        .runTransaction([createUpsert('entitlement', createEntitlementRow(this.entitlement))])
        .catch((error: unknown) => console.warn('Could not store the entitlement', error));
    }
    return entitlement;
  }
}

function createEntitlementRow({ isPro, plan, expiresAt, checkedAt }: CachedEntitlement): SqlRow {
  return { id: 1, is_pro: Number(isPro), plan, expires_at: expiresAt, checked_at: checkedAt };
}

/** A missing or invalid row gives null. */
function parseEntitlementRow(row: unknown): CachedEntitlement | null {
  if (!rowSchema.allows(row)) {
    return null;
  }
  return {
    isPro: row.is_pro === 1,
    plan: row.plan,
    expiresAt: row.expires_at,
    checkedAt: row.checked_at,
  };
}
