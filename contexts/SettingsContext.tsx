import { createContext, type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { FALLBACK_SETTINGS, loadSettings, saveSettings } from '@/storage/settings';
import { createTaskQueue } from '@/storage/taskQueue';
import type { Settings } from '@/types/settings';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type SettingsContextValue = {
  settings: Settings;
  /** True while `settings` holds fallbacks, because the stored record was unreadable at start-up. */
  hasReadFailed: boolean;
  hasSaveFailed: boolean;
  /** Applies `changes` at once and stores them. The history settings go through `useRetentionChange`. */
  updateSettings(changes: Partial<Settings>): void;
};

const SettingsContext = createContext<SettingsContextValue | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const { storage } = useServices();
  const [enqueueTask] = useState(createTaskQueue);
  const [settings, setSettings] = useState<Settings | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // Each save carries every change since start-up, so it also repairs an earlier save that failed.
  const accumulatedChanges = useRef<Partial<Settings>>({});

  useEffect(() => {
    loadSettings(storage).then(setSettings, () => {
      setHasReadFailed(true);
      setSettings(FALLBACK_SETTINGS);
    });
  }, [storage]);

  function updateSettings(changes: Partial<Settings>): void {
    setSettings((current) => current && { ...current, ...changes });
    accumulatedChanges.current = { ...accumulatedChanges.current, ...changes };
    enqueueTask(() => saveSettings(storage, accumulatedChanges.current)).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  if (settings === null) return null;
  return (
    <SettingsContext value={{ settings, hasReadFailed, hasSaveFailed, updateSettings }}>
      {children}
    </SettingsContext>
  );
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
