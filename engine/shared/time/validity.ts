import type { Preview, TimelineMark } from '@/engine/card';
import type { Detection } from '@/engine/detector';
import { createError, createSuccess, createWarning } from '@/engine/shared/notices';
import type { Notice } from '@/types/notice';
import { formatRelativeTime } from '@/utils/time';

export type ValidityPeriod = { issuedAt?: Date | null; notBefore?: Date | null; expiresAt?: Date | null };

function createVerdict({ notBefore, expiresAt }: ValidityPeriod, now: Date): Notice | undefined {
  if (expiresAt && expiresAt <= now) return createError(`Expired ${formatRelativeTime(expiresAt, now)}`);
  if (notBefore && notBefore > now) return createWarning('Not yet valid');
  return expiresAt ? createSuccess(`Expires ${formatRelativeTime(expiresAt, now)}`) : undefined;
}

function createStartMark({ issuedAt, notBefore }: ValidityPeriod): TimelineMark | null {
  if (notBefore) return { label: 'valid from', time: notBefore.getTime() };
  return issuedAt ? { label: 'issued', time: issuedAt.getTime() } : null;
}

function createTimeline(period: ValidityPeriod, now: Date): Preview | undefined {
  if (!period.expiresAt) return undefined;
  const end = { label: period.expiresAt <= now ? 'expired' : 'expires', time: period.expiresAt.getTime() };
  return { type: 'timeline', start: createStartMark(period), end, now: now.getTime() };
}

/** The expiry verdict and timeline of a token, certificate or signed URL. */
export function describeValidity(period: ValidityPeriod, now: Date): Pick<Detection, 'verdict' | 'preview'> {
  return { verdict: createVerdict(period, now), preview: createTimeline(period, now) };
}
