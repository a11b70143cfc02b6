import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { type HistoryState, HistoryStore } from '@/storage/history/historyStore';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const HistoryContext = createContext<HistoryStore | null>(null);

/** Every query and mutation about an inspection has the inspection's id in its key. */
function removeCachedCopies(queryClient: QueryClient, ids: ReadonlySet<unknown>): void {
  const hasDeletedId = (key: readonly unknown[] = []): boolean => key.some((part) => ids.has(part));
  queryClient.removeQueries({ predicate: ({ queryKey }) => hasDeletedId(queryKey) });
  const mutationCache = queryClient.getMutationCache();
  for (const mutation of mutationCache.getAll()) {
    if (hasDeletedId(mutation.options.mutationKey)) mutationCache.remove(mutation);
  }
}

export function HistoryProvider({ children }: PropsWithChildren): ReactElement {
  const { storage } = useServices();
  const { settings } = useSettings();
  const queryClient = useQueryClient();
  const [history] = useState(
    () => new HistoryStore(storage, settings, (ids) => removeCachedCopies(queryClient, ids)),
  );

  useEffect(() => void history.loadEntries(), [history]);

  return <HistoryContext value={history}>{children}</HistoryContext>;
}

/** The store is stable. `SaveFailureNotice` reports a failed write, so a caller need not await one. */
export function useHistory(): HistoryStore {
  return useRequiredContext(HistoryContext, 'HistoryProvider');
}

/** The stored entries and the state of storage. The caller renders again on every change. */
export function useHistoryState(): HistoryState {
  const { subscribe, getState } = useHistory();
  return useSyncExternalStore(subscribe, getState);
}
