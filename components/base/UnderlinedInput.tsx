import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, SPACING, TEXT_SIZES } from '@/utils/theme';
import { IconButton } from './IconButton';

type UnderlinedInputProps = TextInputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** An icon or button after the clear button. */
  accessory?: ReactNode;
};

/** A text field that keeps what is typed: no correction, capitalization, smart punctuation or autofill. */
export function UnderlinedInput({ label, accessory, ...props }: UnderlinedInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { borderBottomColor: colors.text }]}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.text}
        maxFontSizeMultiplier={TEXT_SIZES.row.maxScale}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        importantForAutofill="no"
        // The only way to stop iOS from turning quotes and `--` into typographic characters.
        keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
        style={[styles.input, { color: colors.text }]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton name="close" label="Clear text" onPress={() => props.onChangeText('')} />
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.small,
    fontFamily: FONT_FAMILIES.text,
    fontSize: TEXT_SIZES.row.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
