import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/utils/theme';

/** Scrolling content inside the screen margins. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.large,
  },
});
