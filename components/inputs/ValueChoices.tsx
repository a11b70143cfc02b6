import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { CodeText } from '@/components/base/CodeText';
import { ErrorLine } from '@/components/base/NoticeLine';
import { Section } from '@/components/base/Section';
import { TouchTarget } from '@/components/base/TouchTarget';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { flattenCards, getKindLabel, inspectValue } from '@/engine';
import { useCreateInspection } from '@/hooks/inspect/useCreateInspection';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LabeledValue } from '@/types/inputs';
import type { InspectionSource } from '@/types/inspection';
import { sanitizeDisplayText } from '@/utils/displayText';
import { createExcerpt } from '@/utils/excerpt';
import { SPACING } from '@/utils/theme';

type ValueChoicesProps = { headline: string; values: LabeledValue[]; source: InspectionSource };

const EXCERPT_SIZE = { lineCount: 3, length: 200 };

/** Returns the kind of `text`, and its start with secrets masked. */
function describeValue(text: string): { kindLabel: string; excerpt: string } {
  const cards = inspectValue(text, { now: new Date(), timeZone: 'utc' });
  const secrets = flattenCards(cards).flatMap((card) => card.secrets);
  return {
    kindLabel: getKindLabel(cards[0]?.kind ?? 'plain-text'),
    excerpt: createExcerpt(text, secrets, EXCERPT_SIZE).text,
  };
}

function ValueRow({ label, text, onPress }: LabeledValue & { onPress: () => void }): ReactElement {
  const { kindLabel, excerpt } = useMemo(() => describeValue(text), [text]);
  return (
    <Section>
      <TouchTarget onPress={onPress} accessibilityHint="Inspects this value" style={styles.row}>
        <AppText size="label" color="secondary" numberOfLines={1}>
          {sanitizeDisplayText(label)}
        </AppText>
        <AppText size="row">{kindLabel}</AppText>
        <CodeText text={excerpt} color="secondary" numberOfLines={EXCERPT_SIZE.lineCount} />
      </TouchTarget>
    </Section>
  );
}

/** The values on a tag or in a photo. Inspect opens on top, so that Back returns here for the next one. */
export function ValueChoices({ headline, values, source }: ValueChoicesProps): ReactElement {
  const createInspection = useCreateInspection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isOpening = useRef(false);
  useAnnouncement(headline);

  async function inspectText(input: string): Promise<void> {
    if (isOpening.current) return;
    isOpening.current = true;
    setErrorMessage(await createInspection({ input, source }));
    isOpening.current = false;
  }

  return (
    <ScrollContent>
      <AppText role="heading" size="headline">
        {headline}
      </AppText>
      {errorMessage !== null && <ErrorLine message={errorMessage} />}
      <AppText color="secondary" style={styles.instruction}>
        {values.length === 1 ? 'Tap it to inspect it.' : 'Choose one to inspect.'}
      </AppText>
      {values.map((value, index) => (
        <ValueRow key={index} {...value} onPress={() => inspectText(value.text)} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  instruction: { marginTop: SPACING.small, marginBottom: SPACING.large },
  row: { paddingVertical: SPACING.medium },
});
