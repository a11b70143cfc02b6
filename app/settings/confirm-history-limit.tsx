import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeletionConfirmation } from '@/components/history/DeletionConfirmation';
import { formatHistoryLimit } from '@/components/settings/settingLabels';
import { useRetentionChange } from '@/hooks/history/useRetentionChange';
import { HISTORY_LIMIT_CHOICES } from '@/types/settings';

export default function ConfirmHistoryLimitScreen(): ReactElement {
  const historyLimit = Number(useLocalSearchParams<{ limit: string }>().limit);
  const { countDeletions, applyChanges } = useRetentionChange();
  if (!HISTORY_LIMIT_CHOICES.includes(historyLimit)) return <Redirect href="/settings/history-limit" />;

  async function lowerLimit(): Promise<void> {
    await applyChanges({ historyLimit });
    router.dismissTo('/settings');
  }

  return (
    <DeletionConfirmation
      title="History limit"
      inspectionCount={countDeletions({ historyLimit })}
      message={`A limit of ${formatHistoryLimit(historyLimit)} deletes the oldest now, with their lookup results.`}
      actionLabel="Lower limit"
      onConfirm={lowerLimit}
    />
  );
}
