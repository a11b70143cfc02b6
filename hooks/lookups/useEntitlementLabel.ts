import { useEntitlement } from '@/contexts/EntitlementContext';
import { formatCount } from '@/utils/format';

const LABELS = {
  notStarted: 'Trial not started',
  expired: 'Trial ended',
  purchased: 'Purchased',
  unreadable: 'Status unavailable',
};

/** The state of Pro in a few words, for the Settings row. */
export function useEntitlementLabel(): string {
  const { access, unsettledPurchaseStartedAt } = useEntitlement();
  if (unsettledPurchaseStartedAt !== null && access.status !== 'purchased') return 'Payment pending';
  if (access.status === 'trial') return `Trial · ${formatCount(access.remainingDayCount, 'day')} left`;
  return LABELS[access.status];
}
