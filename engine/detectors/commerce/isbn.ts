import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createChecksumVerdict } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { calculateGs1CheckDigit, calculateIsbn10CheckDigit } from './checkDigits';

const ISBN_PATTERN = /^((?:urn:)?ISBN(?:[ -]?1[03](?=[: ]))?(?: ?:)? {0,2})?(\d[\d ‐‑–-]{8,15}[\dX])$/i;
/** 979-0 is reserved for printed music. */
const DIGITS_PATTERN = /^(?:\d{9}[\dX]|(?:978\d|979[1-9])\d{9})$/;
/** An ISBN-10 has four parts, and the last is the check digit. */
const GROUPED_ISBN10_PATTERN = /^\d{1,5}\D\d{1,7}\D\d{1,6}\D[\dX]$/;

/** The groups of one or two digits. */
const REGISTRATION_GROUPS: [prefix: string, area: string][] = [
  ['9780', 'English-language area'],
  ['9781', 'English-language area'],
  ['9782', 'French-language area'],
  ['9783', 'German-language area'],
  ['9784', 'Japan'],
  ['9785', 'Former USSR'],
  ['97865', 'Brazil'],
  ['9787', 'China'],
  ['97880', 'Former Czechoslovakia'],
  ['97881', 'India'],
  ['97882', 'Norway'],
  ['97883', 'Poland'],
  ['97884', 'Spain'],
  ['97885', 'Brazil'],
  ['97886', 'Former Yugoslavia'],
  ['97887', 'Denmark'],
  ['97888', 'Italy'],
  ['97889', 'South Korea'],
  ['97890', 'Netherlands'],
  ['97891', 'Sweden'],
  ['97892', 'International organisations'],
  ['97893', 'India'],
  ['97894', 'Netherlands'],
  ['97910', 'France'],
  ['97911', 'South Korea'],
  ['97912', 'Italy'],
  ['97913', 'Spain'],
  ['9798', 'United States'],
];

/** One in eleven ten-digit numbers has a valid check digit, so a bare ISBN-10 is weak evidence. */
function rateUnlabeledIsbn(text: string, digits: string, isValid: boolean): ConfidenceLevel | null {
  const isDistinctive = digits.length === 13 || GROUPED_ISBN10_PATTERN.test(text) || digits.endsWith('X');
  if (isDistinctive) return isValid ? Confidence.likely : Confidence.possible;
  return isValid && /^\d+(?:-\d)?$/.test(text) ? Confidence.possible : null;
}

function detectIsbn(value: InputValue): Detection | null {
  const [, label, text] = (typeof value === 'string' && ISBN_PATTERN.exec(value)) || [];
  if (text === undefined) return null;
  const digits = text.toUpperCase().replace(/[^\dX]/g, '');
  if (!DIGITS_PATTERN.test(digits)) return null;

  const body = digits.length === 10 ? `978${digits.slice(0, -1)}` : digits.slice(0, -1);
  const isbn13 = body + calculateGs1CheckDigit(body);
  const isbn10 = body.startsWith('978') ? body.slice(3) + calculateIsbn10CheckDigit(body.slice(3)) : null;
  const expectedCheckDigit = (digits.length === 10 ? isbn10 : isbn13)?.slice(-1);
  const isValid = digits.slice(-1) === expectedCheckDigit;
  const confidence = label ? Confidence.certain : rateUnlabeledIsbn(text, digits, isValid);
  if (confidence === null) return null;

  const summary = { confidence, verdict: createChecksumVerdict(isValid), headline: `ISBN-${digits.length}` };
  if (!isValid) {
    return {
      ...summary,
      details: [`last digit should be ${expectedCheckDigit}`],
      fields: compact([
        createField('Number', digits),
        createField('Expected check digit', expectedCheckDigit),
      ]),
    };
  }
  const area = REGISTRATION_GROUPS.find(([prefix]) => isbn13.startsWith(prefix))?.[1];
  return {
    ...summary,
    details: compact([area]),
    preview: { type: 'barcode', symbology: 'ean13', digits: isbn13 },
    fields: compact([
      createField('ISBN-13', isbn13),
      createField('ISBN-10', isbn10),
      createField('Registration group', area),
    ]),
  };
}

export const isbnDetector: Detector<'isbn'> = {
  kind: 'isbn',
  label: 'ISBN',
  supersedes: ['gtin', 'integer', 'url'],
  detect: detectIsbn,
};
