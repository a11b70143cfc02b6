import { differenceInDays } from 'date-fns/differenceInDays';
import type { Billing, PurchaseOutcome } from '@/types/entitlement';
import type { EntitlementStore } from './entitlementStore';

export type PurchaseResult = PurchaseOutcome | 'unavailable';

/** The App Store never reports a declined request, so the checks for an unsettled purchase end after this. */
const MAX_UNSETTLED_DAY_COUNT = 30;

export async function buyPro(billing: Billing, store: EntitlementStore): Promise<PurchaseResult> {
  const earlierStartedAt = store.getState().unsettledPurchaseStartedAt;
  // Recorded first, because the system can end the app while the store's payment sheet is open.
  await store.setUnsettledPurchase(new Date().toISOString());
  const result = await billing.buy().catch(() => 'unavailable' as const);
  if (result === 'purchased') await store.recordPurchase();
  else if (result !== 'pending') await store.setUnsettledPurchase(earlierStartedAt);
  return result;
}

export async function restorePro(billing: Billing, store: EntitlementStore): Promise<PurchaseResult> {
  const result = await billing.restore().catch(() => 'unavailable' as const);
  if (result === 'purchased') await store.recordPurchase();
  if (result === 'pending') await store.setUnsettledPurchase(new Date().toISOString());
  if (result === 'notPurchased') await store.setUnsettledPurchase(null);
  return result;
}

/**
 * The app's only call without a tap. It is made only while a purchase that the user started is unsettled,
 * because Google refunds a purchase that is not acknowledged within three days.
 */
export async function settlePurchase(billing: Billing, store: EntitlementStore): Promise<void> {
  const startedAt = store.getState().unsettledPurchaseStartedAt;
  if (startedAt === null) return;

  if (await billing.isPurchased().catch(() => false)) await store.recordPurchase();
  else if (differenceInDays(new Date(), startedAt) >= MAX_UNSETTLED_DAY_COUNT)
    await store.setUnsettledPurchase(null);
}
