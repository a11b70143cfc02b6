import type { StoreBillingModule } from '@/modules/store-billing';
import type { Billing, PurchaseOutcome } from '@/types/entitlement';
import type { Product } from './proProduct';

/** `nativeModule` is null in a build that leaves it out, and then every call rejects. */
export function createStoreBilling(nativeModule: StoreBillingModule | null, product: Product): Billing {
  function getStore(): StoreBillingModule {
    if (nativeModule === null) throw new Error('the StoreBilling native module is not in this build');
    return nativeModule;
  }

  /** A purchase counts once it is acknowledged, because Google refunds it otherwise. */
  async function confirmPurchase(): Promise<PurchaseOutcome> {
    const purchases = await getStore().getPurchases(product.id);
    const paidPurchase = purchases.find(({ isPaid }) => isPaid);
    if (!paidPurchase) return purchases.length > 0 ? 'pending' : 'notPurchased';
    if (paidPurchase.isAcknowledged) return 'purchased';
    return getStore()
      .acknowledge(paidPurchase.token)
      .then(
        () => 'purchased',
        () => 'pending',
      );
  }

  async function buy(): Promise<PurchaseOutcome> {
    const flowResult = await getStore().purchase(product.id);
    if (flowResult === 'cancelled' || flowResult === 'pending') return flowResult;
    // The user may have paid by now, so anything short of a confirmation leaves the purchase unsettled.
    const outcome = await confirmPurchase().catch(() => 'pending');
    return outcome === 'purchased' ? 'purchased' : 'pending';
  }

  async function restore(): Promise<PurchaseOutcome> {
    return (await getStore().synchronize?.()) === 'cancelled' ? 'cancelled' : confirmPurchase();
  }

  async function isPurchased(): Promise<boolean> {
    return (await confirmPurchase()) === 'purchased';
  }

  return { listPrice: product.listPrice, buy, restore, isPurchased };
}
