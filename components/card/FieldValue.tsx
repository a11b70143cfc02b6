import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { CodeBlock } from '@/components/base/CodeBlock';
import { CodeText } from '@/components/base/CodeText';
import { LinkButton } from '@/components/base/LinkButton';
import type { Field } from '@/types/field';
import { sanitizeDisplayText } from '@/utils/displayText';
import { containsSecret, createExcerpt } from '@/utils/excerpt';
import { formatCount } from '@/utils/format';
import { SPACING } from '@/utils/theme';

type FieldValueProps = { field: Field; label: string; secrets: readonly string[]; onOpen?: () => void };

const EXCERPT_SIZE = { lineCount: 24, length: 1000 };

/** A short value or a description is read and copied in place, so it needs no link to the full-value view. */
const MIN_OPENABLE_LENGTH = 60;

function describeSize({ value, format }: Field): string {
  return format === 'bytes' ? formatCount(value.length / 2, 'byte') : formatCount(value.length, 'character');
}

/** The start of a field's value. Secrets in it stay masked until the user reveals them. */
export function FieldValue({ field, label, secrets, onOpen }: FieldValueProps): ReactElement {
  const { value, displayText, format = 'text' } = field;
  const [isRevealed, setIsRevealed] = useState(false);
  const hasSecret = useMemo(() => containsSecret(value, secrets, format), [value, secrets, format]);
  const maskedExcerpt = createExcerpt(value, hasSecret ? secrets : [], EXCERPT_SIZE, format);
  const { text, isComplete, hasMask } = isRevealed
    ? createExcerpt(value, [], EXCERPT_SIZE, format)
    : maskedExcerpt;
  const isLongData = (field.inspectable || field.isContent === true) && value.length >= MIN_OPENABLE_LENGTH;
  const canOpen = onOpen !== undefined && !hasMask && (!isComplete || isLongData);
  const revealLabel = isRevealed ? 'Hide' : 'Reveal';
  // The full-value view masks nothing, so its link warns of a secret that lies past the excerpt.
  const openVerb = hasSecret && !isRevealed ? 'Reveal' : 'Show';
  const openLabel = isComplete ? 'Open' : `${openVerb} all ${describeSize(field)}`;

  return (
    <>
      {displayText !== undefined && !hasMask && <AppText>{sanitizeDisplayText(displayText)}</AppText>}
      {format === 'text' ? (
        <CodeText
          text={text}
          size={displayText === undefined ? 'value' : 'label'}
          color={displayText === undefined ? 'text' : 'secondary'}
        />
      ) : (
        <CodeBlock text={text} format={format} />
      )}
      {(maskedExcerpt.hasMask || canOpen) && (
        <View style={styles.links}>
          {maskedExcerpt.hasMask && (
            <LinkButton
              label={revealLabel}
              accessibilityLabel={`${revealLabel} ${label}`}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
          {canOpen && (
            <LinkButton label={openLabel} accessibilityLabel={`${openLabel}: ${label}`} onPress={onOpen} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.medium,
    marginTop: -SPACING.tiny,
    marginBottom: -14,
  },
});
