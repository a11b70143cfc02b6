import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DeletionConfirmation } from '@/components/history/DeletionConfirmation';
import { useHistory, useHistoryState } from '@/contexts/HistoryContext';

export default function ClearHistoryScreen(): ReactElement {
  const history = useHistory();
  const { entries } = useHistoryState();

  async function clearHistory(): Promise<void> {
    await history.clearHistory();
    router.dismissTo('/history');
  }

  return (
    <DeletionConfirmation
      title="Clear all"
      inspectionCount={entries.length}
      message="Lookup results go too."
      actionLabel="Clear all"
      onConfirm={clearHistory}
    />
  );
}
