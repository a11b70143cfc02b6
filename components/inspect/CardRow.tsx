import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { CodeBlock } from '@/components/base/CodeBlock';
import { NoticeLine } from '@/components/base/NoticeLine';
import { TouchTarget } from '@/components/base/TouchTarget';
import { type Card, getKindLabel } from '@/engine';
import { sanitizeDisplayText } from '@/utils/displayText';
import { createExcerpt } from '@/utils/excerpt';
import { joinPhrases } from '@/utils/phrases';
import { SPACING } from '@/utils/theme';
import { NetworkBadge } from './NetworkBadge';

type CardRowProps = { card: Card; isTopLevel: boolean; caption: string; onPress: () => void };

const CONTENT_SIZE = { lineCount: 10, length: 400 };
const HEX_CONTENT_SIZE = { lineCount: 3, length: 0 };

/** A card's main content, unless the raw input above it or a decoded child below it already shows that. */
function CardContent({ card, isTopLevel }: Pick<CardRowProps, 'card' | 'isTopLevel'>): ReactElement | null {
  const field = card.fields.find(({ isContent }) => isContent);
  const isShownByChild = card.children.some(
    (child) => child.isDecodedLayer && child.kind !== 'hidden-unicode',
  );
  const isShownAsRawInput = isTopLevel && card.kind === 'embedded-values';
  if (!field || isShownByChild || isShownAsRawInput) return null;

  const size = field.format === 'bytes' ? HEX_CONTENT_SIZE : CONTENT_SIZE;
  const { text } = createExcerpt(field.value, card.secrets, size, field.format);
  return (
    <View style={styles.content}>
      <CodeBlock text={text} format={field.format ?? 'text'} truncatesLines />
    </View>
  );
}

/** One card on Inspect: its label, summary, notices and main content. */
export function CardRow({ card, isTopLevel, caption, onPress }: CardRowProps): ReactElement {
  const { verdict, headline, details } = card;
  const summarySize = isTopLevel ? 'body' : 'value';
  return (
    <TouchTarget onPress={onPress} accessibilityHint="Opens the details">
      {caption !== '' && (
        <AppText size="label" color="secondary" numberOfLines={1} ellipsizeMode="head">
          {sanitizeDisplayText(caption)}
        </AppText>
      )}
      <View style={styles.header}>
        <AppText size={isTopLevel ? 'row' : 'title'} style={styles.label}>
          {getKindLabel(card.kind)}
        </AppText>
        {isTopLevel && <NetworkBadge hasLookups={card.lookups.length > 0} />}
      </View>
      <AppText size={summarySize} color="secondary" numberOfLines={4}>
        {verdict && (
          <>
            <AppText size={summarySize} color={verdict.severity}>
              {sanitizeDisplayText(verdict.message)}
            </AppText>
            {' · '}
          </>
        )}
        {sanitizeDisplayText(joinPhrases([headline, ...details]))}
      </AppText>
      {card.notices.map((notice, index) => notice !== verdict && <NoticeLine key={index} {...notice} />)}
      <CardContent card={card} isTopLevel={isTopLevel} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { flex: 1 },
  content: { marginTop: SPACING.small },
});
