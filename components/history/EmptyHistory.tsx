import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/EmptyState';
import { useHistoryState } from '@/contexts/HistoryContext';
import { useSettings } from '@/contexts/SettingsContext';

/** Says why a list of inspections is empty. `SaveFailureNotice` explains a history that cannot be read. */
export function EmptyHistory(): ReactElement | null {
  const { status } = useHistoryState();
  const { historyEnabled } = useSettings().settings;
  if (status !== 'ready') return null;
  return (
    <EmptyState
      message={
        historyEnabled
          ? 'Nothing inspected yet — paste or scan something.'
          : 'History is off, so nothing you inspect is saved. You can turn it on in Settings.'
      }
    />
  );
}
