import type { EntitlementStore } from '@/storage/entitlement/entitlementStore';
import type { Connectivity, LookupOutcome, LookupRequest, NetworkActions } from '@/types/action';

type GateDependencies = {
  entitlementStore: EntitlementStore;
  connectivity: Connectivity;
  networkActions: NetworkActions;
};

export type GateResult =
  { status: 'locked' | 'unreadable' | 'offline' } | ({ status: 'sent' } & LookupOutcome);

/** The one path from a tap to the network. Unless the status is `sent`, nothing was sent or consumed. */
export async function runGatedLookup(
  request: LookupRequest,
  { entitlementStore, connectivity, networkActions }: GateDependencies,
): Promise<GateResult> {
  const access = await entitlementStore.refreshAccess();
  if (access.status === 'expired') return { status: 'locked' };
  if (access.status === 'unreadable') return { status: 'unreadable' };
  if (await connectivity.isOffline()) return { status: 'offline' };

  await entitlementStore.startTrial();
  return { status: 'sent', ...(await networkActions.runLookup(request)) };
}
