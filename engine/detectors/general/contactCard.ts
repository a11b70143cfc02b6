import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue, NestedValue } from '@/engine/detector';
import { describeNamedValues, type NamedValue } from '@/engine/shared/members/namedValues';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { type ContactProperty, parseMecard, parseVcard, unfoldVcard } from './contactSyntax';

const VCARD_START_PATTERN = /^BEGIN:VCARD\s/i;
const MECARD_START_PATTERN = /^MECARD:[A-Z-]{1,8}:/i;
const VCARD_END = 'END:VCARD';
/** The capacity of a QR code in bytes. */
const MAX_MECARD_LENGTH = 2953;
/** Bounds the time spent on an exported address book. */
const MAX_PARSED_LENGTH = 32 * 1024;

const PHONE_LABEL = 'Phone';
const LABELS_BY_PROPERTY: Record<string, string> = {
  FN: 'Name',
  N: 'Name',
  NICKNAME: 'Nickname',
  ORG: 'Organisation',
  TITLE: 'Job title',
  ROLE: 'Role',
  TEL: PHONE_LABEL,
  EMAIL: 'Email',
  URL: 'Website',
  ADR: 'Address',
  BDAY: 'Birthday',
  GEO: 'Location',
  IMPP: 'Messaging',
  'X-SOCIALPROFILE': 'Social profile',
  NOTE: 'Note',
  UID: 'ID',
};

function createNamedValue({ name, types, value }: ContactProperty): NamedValue | null {
  const label = LABELS_BY_PROPERTY[name];
  if (label === undefined || value === '') return null;
  return { name: types.length > 0 ? `${label} (${types.join(', ')})` : label, value };
}

function findValue(properties: ContactProperty[], name: string): string | undefined {
  return properties.find((property) => property.name === name && property.value !== '')?.value;
}

/** The digits of a national number would be read as a timestamp or a GTIN. */
function isBarePhoneNumber({ origin = '', value }: NestedValue): boolean {
  return origin.startsWith(PHONE_LABEL) && typeof value === 'string' && /^\d+$/.test(value);
}

function detectContactCard(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const isVcard = VCARD_START_PATTERN.test(value);
  if (!isVcard && !(value.length <= MAX_MECARD_LENGTH && MECARD_START_PATTERN.test(value))) return null;

  const text = isVcard ? unfoldVcard(value) : value;
  const properties = isVcard ? parseVcard(text.slice(0, MAX_PARSED_LENGTH)) : parseMecard(text);
  const formattedName = findValue(properties, 'FN');
  const organization = findValue(properties, 'ORG');
  const name = formattedName ?? findValue(properties, 'N');
  const shownProperties = properties.filter(
    (property) => property.name !== 'N' || formattedName === undefined,
  );
  const { fields, nestedValues, notices } = describeNamedValues(
    compact(shownProperties.map(createNamedValue)),
    'entries',
  );
  const contactCount = value.match(/^BEGIN:VCARD/gim)?.length ?? 1;
  const isTruncated = isVcard && value.slice(-VCARD_END.length).toUpperCase() !== VCARD_END;
  return {
    confidence: Confidence.certain,
    headline: name ?? organization ?? 'No name',
    details: compact([
      contactCount > 1 ? `and ${formatCount(contactCount - 1, 'other')}` : name !== undefined && organization,
    ]),
    fields,
    nestedValues: nestedValues.filter((member) => !isBarePhoneNumber(member)),
    notices: compact([
      ...notices,
      text.length > MAX_PARSED_LENGTH && createWarning('Only the first 32 KB were read'),
      isTruncated && createWarning(`The card is cut off: ${VCARD_END} is missing`),
    ]),
  };
}

export const contactCardDetector: Detector<'contact-card'> = {
  kind: 'contact-card',
  label: 'Contact',
  supersedes: ['url', 'yaml', 'key-value', 'http-message', 'quoted-printable'],
  detect: detectContactCard,
};
