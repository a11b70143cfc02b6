import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

type TextRowProps = { label?: string; text: string; description?: string; onPress: () => void };

/** A row of large text, with an optional small label above it and a description below it. */
export function TextRow({ label, text, description, onPress }: TextRowProps): ReactElement {
  return (
    <TouchTarget onPress={onPress} style={styles.row}>
      {label !== undefined && (
        <AppText size="label" color="secondary">
          {label}
        </AppText>
      )}
      <AppText size="row" numberOfLines={3}>
        {text}
      </AppText>
      {description !== undefined && (
        <AppText size="value" color="secondary" numberOfLines={4}>
          {description}
        </AppText>
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
