import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import { formatShortDateTime } from '@/engine/shared/time/timeSummary';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { findCreationTime } from './creationTime';
import { formatUuid } from './encoding';

/** Also as a URN, and as Python and the MongoDB shell print it. */
const HYPHENATED_PATTERN =
  /^(?:(?:urn:)?uuid:|UUID\(['"])?([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:['"]\))?$/i;
/** Without hyphens, only the version and variant digits distinguish a UUID from a 128-bit hash. */
const COMPACT_PATTERN = /^([\da-f]{12}[1467][\da-f]{3}[89ab][\da-f]{15})$/i;

const STANDARD_VARIANT = 'RFC 9562';
const UNIX_MILLISECONDS_AT_1582 = -12_219_292_800_000;
const FIRST_YEAR = 1990;

const VERSION_DESCRIPTIONS: Record<number, string> = {
  1: 'time and node',
  2: 'DCE Security',
  3: 'MD5 of a name',
  4: 'random',
  5: 'SHA-1 of a name',
  6: 'sortable time and node',
  7: 'Unix time and random',
  8: 'custom',
};
const SPECIAL_UUIDS: Record<string, { headline: string; details: string[] }> = {
  ['0'.repeat(32)]: { headline: 'Nil', details: ['all bits are zero'] },
  ['f'.repeat(32)]: { headline: 'Max', details: ['all bits are one'] },
};

function getVariant(hex: string): string {
  const variantDigit = parseInt(hex.charAt(16), 16);
  if (variantDigit < 0x8) return 'NCS';
  if (variantDigit < 0xc) return STANDARD_VARIANT;
  return variantDigit < 0xe ? 'Microsoft' : 'Reserved';
}

/** Versions 1 and 6 count intervals of 100 ns since 15 October 1582. */
function convertGregorianTime(timeHex: string): number {
  return Number(BigInt(`0x${timeHex}`) / 10_000n) + UNIX_MILLISECONDS_AT_1582;
}

function readUnixMilliseconds(hex: string, version: number): number | null {
  if (version === 1) return convertGregorianTime(hex.slice(13, 16) + hex.slice(8, 12) + hex.slice(0, 8));
  if (version === 6) return convertGregorianTime(hex.slice(0, 12) + hex.slice(13, 16));
  return version === 7 ? parseInt(hex.slice(0, 12), 16) : null;
}

/** A node with the multicast bit set is random; otherwise it is the generator's MAC address. */
function createNodeFields(hex: string): Field[] {
  const isRandom = (parseInt(hex.slice(20, 22), 16) & 1) === 1;
  const node = hex.slice(20).replace(/..(?=.)/g, '$&:');
  return compact([
    createField('Clock sequence', parseInt(hex.slice(16, 20), 16) & 0x3fff),
    isRandom ? createField('Node (random)', node) : createInspectableField('Node (MAC address)', node),
  ]);
}

function detectUuid(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  const uuid = (HYPHENATED_PATTERN.exec(value) ?? COMPACT_PATTERN.exec(value))?.[1];
  if (uuid === undefined) return null;

  const isHyphenated = uuid.includes('-');
  const confidence = isHyphenated ? Confidence.certain : Confidence.likely;
  const hex = uuid.replaceAll('-', '').toLowerCase();
  const variant = getVariant(hex);
  const version = parseInt(hex.charAt(12), 16);
  const description = variant === STANDARD_VARIANT ? VERSION_DESCRIPTIONS[version] : undefined;
  const uuidField = createField('UUID', formatUuid(hex));
  const formFields = [createField('Variant', variant), createField('Without hyphens', hex)];
  if (description === undefined) {
    const headline = variant === STANDARD_VARIANT ? `Unknown version ${version}` : `${variant} variant`;
    const versionField = createField('Version digit', hex.charAt(12));
    return {
      confidence,
      headline,
      ...SPECIAL_UUIDS[hex],
      fields: compact([uuidField, versionField, ...formFields]),
    };
  }

  const unixMilliseconds = readUnixMilliseconds(hex, version);
  const date = unixMilliseconds === null ? null : new Date(unixMilliseconds);
  if (!isHyphenated && date && !findCreationTime(date.getTime(), FIRST_YEAR, options.now)) return null;
  return {
    confidence,
    headline: `Version ${version}`,
    details: [date ? formatShortDateTime(date, options) : description],
    fields: compact([
      uuidField,
      createField('Version', `${version} (${description})`),
      createTimeField('Created', date, options),
      ...(version === 1 || version === 6 ? createNodeFields(hex) : []),
      ...formFields,
    ]),
  };
}

export const uuidDetector: Detector<'uuid'> = {
  kind: 'uuid',
  label: 'UUID',
  supersedes: ['url'],
  detect: detectUuid,
};
