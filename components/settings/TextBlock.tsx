import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SPACING } from '@/utils/theme';

/** A heading that starts a part of a long page. */
export function PageHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" size="row" style={styles.heading}>
      {text}
    </AppText>
  );
}

/** A short title with its explanation. */
export function TextBlock({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.block}>
      <AppText>{title}</AppText>
      <AppText size="value" color="secondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.large, marginBottom: SPACING.tiny },
  block: { paddingVertical: SPACING.small },
});
