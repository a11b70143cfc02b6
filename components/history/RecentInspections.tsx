import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { useHistoryState } from '@/contexts/HistoryContext';
import { openInspection } from '@/hooks/navigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatEntryAge } from '@/storage/history/formatEntry';
import { SPACING } from '@/utils/theme';
import { EmptyHistory } from './EmptyHistory';
import { EntryRow } from './EntryRow';

const RECENT_COUNT = 10;

export function RecentInspections(): ReactElement {
  const { entries } = useHistoryState();
  const now = useCurrentTime();
  if (entries.length === 0) return <EmptyHistory />;

  return (
    <View style={styles.list}>
      <AppText role="heading" size="label" color="secondary">
        Recent
      </AppText>
      {entries.slice(0, RECENT_COUNT).map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          timeLabel={formatEntryAge(entry, now)}
          onPress={() => openInspection(entry.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.medium },
});
