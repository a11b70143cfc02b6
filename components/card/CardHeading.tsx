import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { NoticeLine } from '@/components/base/NoticeLine';
import type { Card } from '@/engine';
import { sanitizeDisplayText } from '@/utils/displayText';
import { joinPhrases } from '@/utils/phrases';

/** A longer headline is set in a smaller size. */
const MAX_LARGE_HEADLINE_LENGTH = 40;

/** The verdict or the headline in large text, then the rest of the summary and the notices. */
export function CardHeading({ card }: { card: Card }): ReactElement {
  const { verdict, headline, details, notices } = card;
  const largeText = verdict?.message ?? headline;
  const smallText = joinPhrases(verdict ? [headline, ...details] : details);
  return (
    <>
      <AppText
        role="heading"
        size={largeText.length > MAX_LARGE_HEADLINE_LENGTH ? 'title' : 'headline'}
        color={verdict?.severity ?? 'text'}
      >
        {sanitizeDisplayText(largeText)}
      </AppText>
      {smallText !== '' && <AppText color="secondary">{sanitizeDisplayText(smallText)}</AppText>}
      {notices.map((notice, index) => notice !== verdict && <NoticeLine key={index} {...notice} />)}
    </>
  );
}
