import { millisecondsInDay } from 'date-fns/constants';
import { ENTITLEMENT_KEY } from '@/storage/entitlement/entitlementStore';
import type { SecureStorage } from '@/types/entitlement';

export function createFakeSecureStorage(): SecureStorage & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function getTimeDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * millisecondsInDay).toISOString();
}

/** Stores a trial that started `elapsedDayCount` days ago. */
export function seedTrial(storage: SecureStorage, elapsedDayCount: number): Promise<void> {
  const trialStartedAt = getTimeDaysAgo(elapsedDayCount);
  return storage.setItem(
    ENTITLEMENT_KEY,
    JSON.stringify({ trialStartedAt, purchased: false, lastVerifiedAt: null }),
  );
}

/** Stores a purchase that was made after the trial expired. */
export function seedPurchase(storage: SecureStorage): Promise<void> {
  const entitlement = {
    trialStartedAt: getTimeDaysAgo(90),
    purchased: true,
    lastVerifiedAt: getTimeDaysAgo(60),
  };
  return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
