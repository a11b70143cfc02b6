import type { Notice } from '@/types/notice';
import { truncateText } from '@/utils/format';
import { createMaskedExcerpt } from '@/utils/secrets';
import type { Card } from './card';
import { Confidence } from './confidence';
import { MAX_HEADLINE_LENGTH } from './limits';
import type { Match } from './runDetectors';

/** What the engine found below a match. */
type NestedResult = {
  children: Card[];
  /** The highest confidence among the cards of the decoded output. */
  decodedConfidence: number;
  secrets: string[];
  notices: Notice[];
};

const MAX_NOTICE_LENGTH = 300;

function truncateNotice({ severity, message }: Notice): Notice {
  return { severity, message: truncateText(message, MAX_NOTICE_LENGTH) };
}

/** Combines a detection with its nested cards. */
export function createCard({ detector, detection }: Match, nested: NestedResult): Card {
  const { fields, lookups = [], describeChildren } = detection;
  const { children, decodedConfidence } = nested;
  const secrets = [
    ...new Set([
      ...fields.filter((field) => field.isSecret).map((field) => field.value),
      ...(detection.secrets ?? []),
      ...nested.secrets,
      ...children.flatMap((child) => child.secrets),
    ]),
  ].filter((secret) => secret !== '');

  function formatPhrase(text: string): string {
    return createMaskedExcerpt(text, secrets, MAX_HEADLINE_LENGTH).replace(/[\t\n\r ]+/g, ' ');
  }
  const verdict = detection.verdict ? truncateNotice(detection.verdict) : null;
  const headline = formatPhrase(
    children.length > 0 && describeChildren ? describeChildren(children) : detection.headline,
  );
  const details = (detection.details ?? []).map(formatPhrase);
  const notices = [...(detection.notices ?? []), ...nested.notices].map(truncateNotice);

  return {
    kind: detector.kind,
    confidence: Math.max(
      detection.confidence,
      decodedConfidence >= Confidence.likely ? decodedConfidence : 0,
    ),
    summary: [...(verdict ? [verdict.message] : []), headline, ...details].join(' · '),
    verdict,
    headline,
    details,
    fields,
    notices: verdict ? [verdict, ...notices] : notices,
    preview: detection.preview ?? null,
    networkActions: [...new Set(lookups.map((lookup) => lookup.action))],
    lookups,
    secrets,
    origin: null,
    isDecodedLayer: false,
    occurrenceCount: 1,
    children,
  };
}
