import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TouchTarget } from '@/components/base/TouchTarget';
import { EmptyHistory } from '@/components/history/EmptyHistory';
import { HistoryList } from '@/components/history/HistoryList';
import { SaveFailureNotice } from '@/components/history/SaveFailureNotice';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useHistoryState } from '@/contexts/HistoryContext';
import { SPACING } from '@/utils/theme';

export default function HistoryScreen(): ReactElement {
  const { entries, status, failure } = useHistoryState();
  const mayHaveUnlistedRecords = status === 'unreadable' || status === 'incomplete' || failure === 'delete';
  return (
    <ScreenLayout
      title="History"
      isTab
      action={
        (entries.length > 0 || mayHaveUnlistedRecords) && (
          <TouchTarget onPress={() => router.push('/history/clear')} style={styles.clearButton}>
            <AppText size="value" maxFontSizeMultiplier={1.3}>
              Clear all
            </AppText>
          </TouchTarget>
        )
      }
    >
      <ScrollView style={styles.notice} alwaysBounceVertical={false}>
        <SaveFailureNotice />
      </ScrollView>
      {entries.length > 0 ? <HistoryList entries={entries} /> : <EmptyHistory />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  clearButton: { paddingRight: SPACING.screenMargin / 2 },
  // At a large font scale the notice scrolls, so that the list keeps most of the screen.
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: '40%', paddingHorizontal: SPACING.screenMargin },
});
