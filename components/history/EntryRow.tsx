import type { ReactElement } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { CodeText } from '@/components/base/CodeText';
import { TouchTarget } from '@/components/base/TouchTarget';
import type { HistoryEntry } from '@/storage/history/entry';
import { formatEntryPreview, formatEntryTitle } from '@/storage/history/formatEntry';
import { sanitizeDisplayText } from '@/utils/displayText';
import { SPACING } from '@/utils/theme';

type EntryRowProps = AccessibilityProps & {
  entry: HistoryEntry;
  timeLabel: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** An inspection in Home's recent list or in History. */
export function EntryRow({ entry, timeLabel, style, ...props }: EntryRowProps): ReactElement {
  const title = formatEntryTitle(entry);
  const preview = formatEntryPreview(entry);
  return (
    <TouchTarget
      aria-label={`${title}, ${timeLabel}, ${sanitizeDisplayText(preview)}`}
      style={[styles.row, style]}
      {...props}
    >
      <View style={styles.header}>
        <AppText size="title" numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
          {title}
        </AppText>
        <AppText size="label" color="secondary">
          {timeLabel}
        </AppText>
      </View>
      <CodeText text={preview} color="secondary" numberOfLines={1} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
