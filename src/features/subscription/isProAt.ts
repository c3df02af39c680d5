import type { CachedEntitlement } from '../../storage/EntitlementStore';

const HOUR_MS = 60 * 60 * 1000;
const CACHE_LIFETIME_MS = 7 * 24 * HOUR_MS;

/**
 * How far `checkedAt` may lie in the future. More would let a clock that is set back extend Pro;
 * less would end it after an ordinary clock correction.
 */
const CLOCK_TOLERANCE_MS = HOUR_MS;

/** Trusts the store's last answer for 7 days after `checkedAt`. `expiresAt` plays no part. */
export function isProAt(entitlement: CachedEntitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) {
    return false;
  }
  const ageMs = now.getTime() - Date.parse(entitlement.checkedAt);
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= CACHE_LIFETIME_MS;
}
