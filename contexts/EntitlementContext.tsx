import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import {
  createEntitlementStore,
  type EntitlementState,
  type EntitlementStore,
} from '@/storage/entitlement/entitlementStore';
import { settlePurchase } from '@/storage/entitlement/purchases';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const EntitlementContext = createContext<EntitlementStore | null>(null);

/** Renders nothing until the first read has ended, so that no screen shows a wrong lock. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactElement | null {
  const { billing, secureStorage } = useServices();
  const [store] = useState(() => createEntitlementStore(secureStorage));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    async function refreshEntitlement(): Promise<void> {
      await store.refreshAccess();
      setIsLoaded(true);
      await settlePurchase(billing, store);
    }

    void refreshEntitlement();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshEntitlement();
    });
    return () => subscription.remove();
  }, [billing, store]);

  return isLoaded ? <EntitlementContext value={store}>{children}</EntitlementContext> : null;
}

export function useEntitlementStore(): EntitlementStore {
  return useRequiredContext(EntitlementContext, 'EntitlementProvider');
}

export function useEntitlement(): EntitlementState {
  const store = useEntitlementStore();
  return useSyncExternalStore(store.subscribe, store.getState);
}
