import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { EntitlementProvider } from './EntitlementContext';
import { HistoryProvider } from './HistoryContext';
import { SettingsProvider } from './SettingsContext';
import { ThemeProvider } from './ThemeContext';

/** Nothing is retried, refetched, or paused and resumed on reconnect, so only a tap can send a request. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        staleTime: Infinity,
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
      mutations: { retry: false, networkMode: 'always' },
    },
  });
}

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SettingsProvider>
        <ThemeProvider>
          <HistoryProvider>
            <EntitlementProvider>{children}</EntitlementProvider>
          </HistoryProvider>
        </ThemeProvider>
      </SettingsProvider>
    </QueryClientProvider>
  );
}
