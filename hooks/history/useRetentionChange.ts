import { useHistory, useHistoryState } from '@/contexts/HistoryContext';
import { useSettings } from '@/contexts/SettingsContext';
import { findEvictedIds, type RetentionPolicy } from '@/storage/history/retention';

type PolicyChanges = Partial<RetentionPolicy>;

type RetentionChange = {
  countDeletions(changes: PolicyChanges): number;
  needsConfirmation(changes: PolicyChanges): boolean;
  applyChanges(changes: PolicyChanges): Promise<void>;
};

/** Changes the history settings. A setting changes only after the inspections that it excludes are deleted. */
export function useRetentionChange(): RetentionChange {
  const history = useHistory();
  const { entries, status } = useHistoryState();
  const { settings, updateSettings } = useSettings();

  function countDeletions(changes: PolicyChanges): number {
    if (changes.historyEnabled === false) return entries.length;
    const { historyLimit = settings.historyLimit } = changes;
    return historyLimit < settings.historyLimit ? findEvictedIds(entries, historyLimit).size : 0;
  }

  return {
    countDeletions,
    // Turning history off also deletes the inspections that could not be read and so are not counted.
    needsConfirmation: (changes) =>
      countDeletions(changes) > 0 || (changes.historyEnabled === false && status !== 'ready'),
    async applyChanges(changes) {
      if (await history.applyPolicy({ ...settings, ...changes })) updateSettings(changes);
    },
  };
}
