import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import type { Settings } from '@/types/settings';
import { useRequiredContext } from './useRequiredContext';

type SettingsContextValue = { settings: Settings };

const SettingsContext = createContext<SettingsContextValue | null>(null);

const DEFAULT_VALUE: SettingsContextValue = {
  settings: {
    historyEnabled: true,
    historyLimit: 200,
    autoReadClipboard: false,
    resolver: 'system',
    dohUrl: null,
    tz: 'local',
    appearance: 'dark',
  },
};

export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  return <SettingsContext value={DEFAULT_VALUE}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
