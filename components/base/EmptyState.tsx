import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/utils/theme';
import { AppText } from './AppText';

/** A quiet, centered line for an empty list or work in progress. It fills the free space. */
export function EmptyState({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <AppText color="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.large,
  },
  message: { textAlign: 'center' },
});
