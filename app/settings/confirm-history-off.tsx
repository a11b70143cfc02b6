import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DeletionConfirmation } from '@/components/history/DeletionConfirmation';
import { useRetentionChange } from '@/hooks/history/useRetentionChange';

export default function ConfirmHistoryOffScreen(): ReactElement {
  const { countDeletions, applyChanges } = useRetentionChange();

  async function turnHistoryOff(): Promise<void> {
    await applyChanges({ historyEnabled: false });
    router.dismissTo('/settings');
  }

  return (
    <DeletionConfirmation
      title="Keep history"
      inspectionCount={countDeletions({ historyEnabled: false })}
      message="Turning history off deletes everything in it, lookup results too, and saves nothing new."
      actionLabel="Turn off"
      onConfirm={turnHistoryOff}
    />
  );
}
