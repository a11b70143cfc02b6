import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useHistory } from '@/contexts/HistoryContext';
import { openInspection } from '@/hooks/navigation';
import type { HistoryEntry } from '@/storage/history/entry';
import { formatEntryTime } from '@/storage/history/formatEntry';
import { SPACING } from '@/utils/theme';
import { EntryRow } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';

type HistoryRowProps = { entry: HistoryEntry; isSwiped: boolean; setSwipedId: (id: string | null) => void };

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const HistoryRow = memo(function HistoryRow({
  entry,
  isSwiped,
  setSwipedId,
}: HistoryRowProps): ReactElement {
  const history = useHistory();

  async function deleteEntry(): Promise<void> {
    setSwipedId(null);
    if (await history.deleteInspection(entry.id)) AccessibilityInfo.announceForAccessibility('Deleted');
  }

  function handlePress(): void {
    if (isSwiped) return;
    setSwipedId(null);
    openInspection(entry.id);
  }

  return (
    <SwipeToDelete
      testID={`swipe-${entry.id}`}
      isOpen={isSwiped}
      onOpenChange={(isOpen) => setSwipedId(isOpen ? entry.id : null)}
      onDelete={deleteEntry}
    >
      <EntryRow
        entry={entry}
        timeLabel={formatEntryTime(entry)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteEntry()}
        onPress={handlePress}
        style={styles.row}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.screenMargin },
});
