import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { TouchTarget } from '@/components/base/TouchTarget';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SPACING } from '@/utils/theme';

type Option<Value> = { value: Value; label: string; description?: string };

type OptionScreenProps<Value> = {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  note: string;
  onSelect: (value: Value) => void;
};

/** A full screen for choosing one value of a setting. */
export function OptionScreen<Value extends string | number>({
  title,
  options,
  selectedValue,
  note,
  onSelect,
}: OptionScreenProps<Value>): ReactElement {
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        <View role="radiogroup" aria-label={title}>
          {options.map(({ value, label, description }) => (
            <TouchTarget
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => onSelect(value)}
              style={styles.option}
            >
              <View style={styles.texts}>
                <AppText size="row">{label}</AppText>
                {description !== undefined && (
                  <AppText size="value" color="secondary" numberOfLines={3}>
                    {description}
                  </AppText>
                )}
              </View>
              {value === selectedValue && <Icon name="check" />}
            </TouchTarget>
          ))}
        </View>
        <AppText size="value" color="secondary" style={styles.note}>
          {note}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingVertical: 12 },
  texts: { flex: 1 },
  note: { marginTop: SPACING.large },
});
