import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/base/IconButton';
import { ErrorLine } from '@/components/base/NoticeLine';
import { UnderlinedInput } from '@/components/base/UnderlinedInput';
import { useCreateInspection } from '@/hooks/inspect/useCreateInspection';
import type { InspectionSource } from '@/types/inspection';
import { SPACING } from '@/utils/theme';

/** A native text field stalls on a long value, so a longer paste into it is inspected at once. */
const MAX_EDITABLE_LENGTH = 4000;
const SINGLE_LINE_LENGTH = 12;
const MAX_LINE_COUNT = 3;

export function ValueInput(): ReactElement {
  const createInspection = useCreateInspection();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitText(input: string, source: InspectionSource): Promise<void> {
    if (input === '') return;
    Keyboard.dismiss();
    const refusal = await createInspection({ input, source });
    setErrorMessage(refusal);
    if (refusal === null) setText('');
  }

  function changeText(newText: string): void {
    setErrorMessage(null);
    if (newText.length > MAX_EDITABLE_LENGTH) void submitText(newText, 'paste');
    else setText(newText);
  }

  return (
    <View style={styles.container}>
      <UnderlinedInput
        label="Type a value"
        value={text}
        onChangeText={changeText}
        // A single-line field would replace the line breaks of a pasted value with spaces.
        multiline
        numberOfLines={text.length > SINGLE_LINE_LENGTH ? MAX_LINE_COUNT : 1}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => submitText(text, 'type')}
        accessory={
          text !== '' && (
            <IconButton name="arrow-forward" label="Inspect" onPress={() => submitText(text, 'type')} />
          )
        }
      />
      {errorMessage !== null && <ErrorLine message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.medium },
});
