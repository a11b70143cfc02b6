import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEntitlementStore } from '@/contexts/EntitlementContext';
import { useHistory } from '@/contexts/HistoryContext';
import { useServices } from '@/contexts/ServicesContext';
import { type GateResult, runGatedLookup } from '@/network/lookupGate';
import type { ActionResult, LookupOutcome, LookupRequest } from '@/types/action';

type NetworkAction = {
  /** The latest result, from this session or from history. */
  result: ActionResult | null;
  isPending: boolean;
  /** Why the last tap sent nothing. */
  refusalMessage: string | null;
  startLookup: () => void;
};

const REFUSAL_MESSAGES: Partial<Record<GateResult['status'], string>> = {
  offline: "You're offline",
  unreadable: 'Your Pro status could not be read. Try again, or restore your purchase from Pro in Settings.',
};

/** History keeps the results, so the cache drops its copies soon after the screen closes. */
const RESULT_CACHE_MILLISECONDS = 1000;

/** One lookup of an inspection. The query only reads history; only `startLookup` reaches the network. */
export function useNetworkAction(inspectionId: string, request: LookupRequest): NetworkAction {
  const { action, target } = request;
  const { connectivity, createId, networkActions } = useServices();
  const entitlementStore = useEntitlementStore();
  const history = useHistory();
  const queryClient = useQueryClient();
  const key = ['actionResult', inspectionId, action, target];

  const { data: result = null } = useQuery({
    queryKey: key,
    gcTime: RESULT_CACHE_MILLISECONDS,
    queryFn: async () => {
      const results = await history.loadActionResults(inspectionId);
      return results.find((saved) => saved.action === action && saved.target === target) ?? null;
    },
  });

  async function saveOutcome({ report, errorMessage }: LookupOutcome): Promise<void> {
    const newResult: ActionResult = {
      id: createId(),
      inspectionId,
      action,
      target,
      status: errorMessage === null ? 'ok' : 'error',
      payload: report,
      errorMessage,
      completedAt: new Date().toISOString(),
    };
    void history.saveActionResult(newResult);
    await queryClient.cancelQueries({ queryKey: key });
    // Without a query, the screen is closed or the inspection is deleted, and `setQueryData` would create one.
    if (queryClient.getQueryState(key)) queryClient.setQueryData(key, newResult);
  }

  // The result is saved even if the user has left the screen, and the lookup is still pending on return.
  const { data: gateResult, mutate } = useMutation({
    mutationKey: key,
    gcTime: RESULT_CACHE_MILLISECONDS,
    mutationFn: () => runGatedLookup(request, { entitlementStore, connectivity, networkActions }),
    onSuccess: (outcome) => (outcome.status === 'sent' ? saveOutcome(outcome) : undefined),
  });
  const isPending = useIsMutating({ mutationKey: key }) > 0;

  function startLookup(): void {
    // A second tap can arrive before the button renders as disabled.
    if (queryClient.isMutating({ mutationKey: key }) > 0) return;
    mutate(undefined, {
      onSuccess: ({ status }) => {
        if (status === 'locked') router.navigate({ pathname: '/pro', params: { origin: 'lookup' } });
      },
    });
  }

  const refusalMessage = (gateResult && REFUSAL_MESSAGES[gateResult.status]) ?? null;
  return { result, isPending, refusalMessage, startLookup };
}
