import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { Card } from '@/engine';
import { describeInspection } from '@/storage/history/describeInspection';
import { type HistoryState, HistoryStore } from '@/storage/history/historyStore';
import type { RetentionPolicy } from '@/storage/history/retention';
import type { KeyValueStore } from '@/storage/keyValueStore';
import type { ActionResult } from '@/types/action';
import type { Inspection } from '@/types/inspection';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

/** The operations on history. The object is stable, and a failed write is reported by `SaveFailureNotice`. */
type History = {
  /** Makes `inspection` available to `loadInspection` at once, and stores it if history is on. */
  addInspection(inspection: Inspection, cards: Card[]): void;
  /** Resolves to null if the inspection was deleted, and rejects if it cannot be read. */
  loadInspection(id: string): Promise<Inspection | null>;
  /** Keeps `result` in place of the inspection's earlier result for the same action and target. */
  saveActionResult(result: ActionResult): void;
  loadActionResults(inspectionId: string): Promise<ActionResult[]>;
} & Pick<
  HistoryStore,
  | 'loadEntries'
  | 'deleteInspection'
  | 'clearHistory'
  | 'applyPolicy'
  | 'dismissFailure'
  | 'subscribe'
  | 'getState'
>;

const HistoryContext = createContext<History | null>(null);

/** Every query and mutation about an inspection has the inspection's id in its key. */
function removeCachedCopies(queryClient: QueryClient, ids: ReadonlySet<unknown>): void {
  const hasDeletedId = (key: readonly unknown[] = []): boolean => key.some((part) => ids.has(part));
  queryClient.removeQueries({ predicate: ({ queryKey }) => hasDeletedId(queryKey) });
  const mutationCache = queryClient.getMutationCache();
  for (const mutation of mutationCache.getAll()) {
    if (hasDeletedId(mutation.options.mutationKey)) mutationCache.remove(mutation);
  }
}

/** A parent is on screen while its child is created, so its cards are in the query cache. */
function getParentCards(queryClient: QueryClient, { parentId }: Inspection): Card[] {
  if (parentId === null) return [];
  return queryClient
    .getQueriesData<{ cards: Card[] } | null>({ queryKey: ['inspection', parentId] })
    .flatMap(([, data]) => data?.cards ?? []);
}

function createHistory(storage: KeyValueStore, policy: RetentionPolicy, queryClient: QueryClient): History {
  const store = new HistoryStore(storage, policy, (ids) => removeCachedCopies(queryClient, ids));
  return {
    addInspection(inspection, cards) {
      const parentCards = getParentCards(queryClient, inspection);
      void store.addInspection(inspection, describeInspection(inspection.input, cards, parentCards));
    },
    loadInspection: (id) => store.loadInspection(id),
    saveActionResult: (result) => void store.saveActionResult(result),
    loadActionResults: (id) => store.loadActionResults(id),
    loadEntries: () => store.loadEntries(),
    deleteInspection: (id) => store.deleteInspection(id),
    clearHistory: () => store.clearHistory(),
    applyPolicy: (nextPolicy) => store.applyPolicy(nextPolicy),
    dismissFailure: () => store.dismissFailure(),
    subscribe: store.subscribe,
    getState: store.getState,
  };
}

export function HistoryProvider({ children }: PropsWithChildren): ReactElement {
  const { storage } = useServices();
  const { settings } = useSettings();
  const queryClient = useQueryClient();
  const [history] = useState(() => createHistory(storage, settings, queryClient));

  useEffect(() => void history.loadEntries(), [history]);

  return <HistoryContext value={history}>{children}</HistoryContext>;
}

export function useHistory(): History {
  return useRequiredContext(HistoryContext, 'HistoryProvider');
}

/** The stored entries and the state of storage. The caller renders again on every change. */
export function useHistoryState(): HistoryState {
  const { subscribe, getState } = useHistory();
  return useSyncExternalStore(subscribe, getState);
}
