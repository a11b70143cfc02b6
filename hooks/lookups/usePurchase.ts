import { useMutation } from '@tanstack/react-query';
import { useEntitlementStore } from '@/contexts/EntitlementContext';
import { useServices } from '@/contexts/ServicesContext';
import { buyPro, type PurchaseResult, restorePro } from '@/storage/entitlement/purchases';

type StoreOperation = 'buy' | 'restore';

export type Purchase = {
  runningOperation: StoreOperation | null;
  /** The result of the last operation on this screen. */
  result: PurchaseResult | null;
  startOperation: (operation: StoreOperation) => void;
};

const OPERATIONS = { buy: buyPro, restore: restorePro };

/** Buys or restores Pro. `onPurchased` is called only if the screen is still open. */
export function usePurchase(onPurchased?: () => void): Purchase {
  const { billing } = useServices();
  const store = useEntitlementStore();
  const { data, isPending, mutate, variables } = useMutation({
    mutationFn: (operation: StoreOperation) => OPERATIONS[operation](billing, store),
  });

  function startOperation(operation: StoreOperation): void {
    mutate(operation, {
      onSuccess: (result) => {
        if (result === 'purchased') onPurchased?.();
      },
    });
  }

  return { runningOperation: isPending ? variables : null, result: data ?? null, startOperation };
}
