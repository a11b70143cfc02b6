import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { CopyButton } from '@/components/base/CopyButton';
import { LinkButton } from '@/components/base/LinkButton';
import { ErrorLine } from '@/components/base/NoticeLine';
import { Section } from '@/components/base/Section';
import { useCreateInspection } from '@/hooks/inspect/useCreateInspection';
import type { Field } from '@/types/field';
import { formatFieldLabel } from '@/utils/displayText';
import { SPACING } from '@/utils/theme';
import { FieldValue } from './FieldValue';

type FieldRowProps = {
  field: Field;
  /** The parent of an inspection that "Inspect this" starts. */
  inspectionId: string;
  secrets: readonly string[];
  /** Opens the full-value view. */
  onOpen?: () => void;
};

/** A label and its value, with copy and "Inspect this". */
export function FieldRow({ field, inspectionId, secrets, onOpen }: FieldRowProps): ReactElement {
  const createInspection = useCreateInspection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const label = formatFieldLabel(field.label);

  async function inspectField(): Promise<void> {
    setErrorMessage(await createInspection({ input: field.value, source: 'child', parentId: inspectionId }));
  }

  return (
    <Section style={styles.row}>
      <View style={styles.header}>
        <AppText size="label" color="secondary" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.actions}>
          {field.inspectable && (
            <LinkButton
              label="Inspect this"
              accessibilityLabel={`Inspect this: ${label}`}
              onPress={inspectField}
            />
          )}
          <CopyButton label={`Copy ${label}`} getText={() => field.value} size="small" color="secondary" />
        </View>
      </View>
      <FieldValue field={field} label={label} secrets={secrets} onOpen={onOpen} />
      {errorMessage !== null && <ErrorLine message={errorMessage} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 14 },
  // The 48-point buttons reach past the row, so that the icon lines up with the margin and the label with its value.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginRight: -14,
    marginTop: -2,
    marginBottom: -10,
  },
  // With large text, the buttons move below the label before it gets narrower than this.
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: 12, paddingRight: SPACING.small },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
