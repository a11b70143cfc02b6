import type { Billing, PurchaseOutcome } from '@/types/entitlement';

/** How the store answers Buy. `unavailable` and `stalled` apply to every call. */
export type StoreBehavior = 'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'stalled';

export type FakeBilling = Billing & {
  behavior: StoreBehavior;
  /** Whether the store account has bought Pro. */
  isOwned: boolean;
  /** The names of the functions called so far. */
  calls: string[];
};

/** A store that charges nothing. It grants Pro unless `behavior` is changed. */
export function createFakeBilling(listPrice: string): FakeBilling {
  async function contactStore(functionName: string): Promise<PurchaseOutcome> {
    billing.calls.push(functionName);
    if (billing.behavior === 'unavailable') throw new Error('the fake store is unavailable');
    return billing.behavior === 'stalled' ? new Promise(() => {}) : billing.behavior;
  }

  const billing: FakeBilling = {
    listPrice,
    behavior: 'purchased',
    isOwned: false,
    calls: [],
    async buy() {
      const outcome = await contactStore('buy');
      billing.isOwned ||= outcome === 'purchased';
      return billing.isOwned ? 'purchased' : outcome;
    },
    async restore() {
      await contactStore('restore');
      return billing.isOwned ? 'purchased' : 'notPurchased';
    },
    async isPurchased() {
      await contactStore('isPurchased');
      return billing.isOwned;
    },
  };
  return billing;
}
