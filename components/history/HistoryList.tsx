import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/base/EmptyState';
import { Icon } from '@/components/base/Icon';
import { UnderlinedInput } from '@/components/base/UnderlinedInput';
import { useHistorySearch } from '@/hooks/history/useHistorySearch';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { HistoryEntry } from '@/storage/history/entry';
import { formatDayTitle, groupEntriesByDay } from '@/storage/history/formatEntry';
import { SPACING } from '@/utils/theme';
import { HistoryRow } from './HistoryRow';

/** Enough rows and headers to fill a tall phone in the first render. */
const INITIAL_ITEM_COUNT = 20;

/** The search field and the matching `entries`, grouped by day. */
export function HistoryList({ entries }: { entries: readonly HistoryEntry[] }): ReactElement {
  const { query, setQuery, matches } = useHistorySearch(entries);
  const now = useCurrentTime();
  const sections = useMemo(() => groupEntriesByDay(matches), [matches]);
  const [swipedId, setSwipedId] = useState<string | null>(null);

  return (
    <>
      <View style={styles.search}>
        <UnderlinedInput
          label="Search"
          value={query}
          onChangeText={setQuery}
          returnKeyType="search"
          accessory={query === '' && <Icon name="search" color="secondary" />}
        />
      </View>
      <SectionList
        sections={sections}
        extraData={swipedId}
        renderItem={({ item }) => (
          <HistoryRow entry={item} isSwiped={item.id === swipedId} setSwipedId={setSwipedId} />
        )}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" size="label" color="secondary" style={styles.day}>
            {formatDayTitle(section, now)}
          </AppText>
        )}
        ListEmptyComponent={
          <EmptyState message="No matches. Search for a kind, such as JWT, or for text near the start of a value." />
        }
        initialNumToRender={INITIAL_ITEM_COUNT}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedId(null)}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screenMargin, paddingTop: SPACING.small },
  content: { flexGrow: 1, paddingBottom: SPACING.medium },
  day: { paddingHorizontal: SPACING.screenMargin, paddingTop: SPACING.medium },
});
