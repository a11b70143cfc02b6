import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OptionScreen } from '@/components/settings/OptionScreen';
import { formatHistoryLimit } from '@/components/settings/settingLabels';
import { useSettings } from '@/contexts/SettingsContext';
import { useRetentionChange } from '@/hooks/history/useRetentionChange';
import { goBack } from '@/hooks/navigation';
import { HISTORY_BUDGET_MEGABYTES } from '@/storage/history/retention';
import { HISTORY_LIMIT_CHOICES } from '@/types/settings';

export default function HistoryLimitScreen(): ReactElement {
  const { settings } = useSettings();
  const { needsConfirmation, applyChanges } = useRetentionChange();

  function selectLimit(historyLimit: number): void {
    if (needsConfirmation({ historyLimit })) {
      router.push({ pathname: '/settings/confirm-history-limit', params: { limit: historyLimit } });
    } else {
      void applyChanges({ historyLimit });
      goBack();
    }
  }

  return (
    <OptionScreen
      title="History limit"
      options={HISTORY_LIMIT_CHOICES.map((value) => ({ value, label: formatHistoryLimit(value) }))}
      selectedValue={settings.historyLimit}
      note={`When history passes this number, or ${HISTORY_BUDGET_MEGABYTES} MB in all, the oldest inspections are deleted, along with any that were opened from them.`}
      onSelect={selectLimit}
    />
  );
}
