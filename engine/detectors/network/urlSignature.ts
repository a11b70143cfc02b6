import { createDate } from '@/engine/shared/time/timeField';
import type { ValidityPeriod } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';

/** Query parameter values by lower-case name. */
export type SignedParameters = ReadonlyMap<string, string>;

/** What a provider's query parameters say about a signature. */
export type UrlSignature = {
  provider: string;
  period: ValidityPeriod;
  /** The lower-case name of the parameter that holds the signature. */
  signatureName: string;
  keyId?: string;
  fields: (Field | null)[];
};

/** Parses an ISO 8601 time in basic or extended format. Providers mean UTC when they give only a date. */
export function parseUtcTime(text: string | undefined): Date | null {
  if (text === undefined) return null;
  const { parseISO } = require('date-fns/parseISO') as typeof import('date-fns/parseISO');
  const timeText = text.includes('T') ? text : `${text}T00:00`;
  return createDate(parseISO(/T[\d:.]+$/.test(timeText) ? `${timeText}Z` : timeText).getTime());
}

/** Returns the time that is `secondsText` seconds after `start`, which defaults to the Unix epoch. */
export function addSeconds(secondsText: string | undefined, start = new Date(0)): Date | null {
  return /^\d+$/.test(secondsText ?? '') ? createDate(start.getTime() + Number(secondsText) * 1000) : null;
}
