import type { Preview } from '@/engine/card';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createChecksumVerdict } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { calculateGs1CheckDigit, hasValidGs1CheckDigit } from './checkDigits';
import { describeGs1Prefix } from './gs1Prefixes';

/** `digits` is the full number, which for UPC-E is the expanded UPC-A. */
type Barcode = {
  name: string;
  symbology: Extract<Preview, { type: 'barcode' }>['symbology'];
  digits: string;
};

/** Also after a label or a scanner's symbology identifier. */
const GTIN_PATTERN = /^(?:(?:EAN|UPC|GTIN|JAN)(?:-?(?:8|1[234]|[AE]))?:? |\]E[04])?(\d[\d -]{6,16}\d)$/i;
/** The groups that are printed under each symbology. Others belong to dates and phone numbers. */
const PRINTED_GROUP_SIZES = ['1,6,6', '7,6', '1,5,5,1', '6,6', '4,4', '1,6,1', '1,2,5,5,1'];
/** Such as the years `2020-2024`. */
const NUMBER_RANGE_PATTERN = /^\d{4}-\d{4}$/;

const FORMATS_BY_LENGTH: Record<number, Omit<Barcode, 'digits'>> = {
  8: { name: 'EAN-8', symbology: 'ean8' },
  12: { name: 'UPC-A', symbology: 'upca' },
  13: { name: 'EAN-13', symbology: 'ean13' },
  14: { name: 'GTIN-14', symbology: 'itf14' },
};

/** The digit before the check digit says where the suppressed zeros belong. */
function expandUpcE(digits: string): string {
  const selector = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (selector <= '2') return `${digits.slice(0, 3)}${selector}0000${digits.slice(3, 6)}${checkDigit}`;
  if (selector === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (selector === '4') return `${digits.slice(0, 5)}00000${digits.charAt(5)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${selector}${checkDigit}`;
}

/** Eight digits that start with 0 are UPC-E, unless only their EAN-8 check digit is valid. */
function identifyBarcode(digits: string): Barcode | null {
  const format = FORMATS_BY_LENGTH[digits.length];
  if (format === undefined) return null;
  if (digits.length === 8 && digits.startsWith('0')) {
    const expandedDigits = expandUpcE(digits);
    if (hasValidGs1CheckDigit(expandedDigits) || !hasValidGs1CheckDigit(digits)) {
      return { name: 'UPC-E', symbology: 'upca', digits: expandedDigits };
    }
  }
  return { ...format, digits };
}

function getGs1Prefix(digits: string): string {
  return digits.length === 8 ? digits.slice(0, 3) : digits.padStart(14, '0').slice(1, 4);
}

/** Returns the digits of `text`, or null if they are not grouped as under a barcode. */
function extractDigits(text: string): string | null {
  const groups = GTIN_PATTERN.exec(text)?.[1]?.split(/[ -]/);
  if (groups === undefined || NUMBER_RANGE_PATTERN.test(text)) return null;
  const groupSizes = groups.map((group) => group.length).join();
  return groups.length === 1 || PRINTED_GROUP_SIZES.includes(groupSizes) ? groups.join('') : null;
}

function detectGtin(value: InputValue): Detection | null {
  const number = typeof value === 'string' ? extractDigits(value) : null;
  if (number === null) return null;
  const barcode = identifyBarcode(number);
  if (barcode === null || Number(number) === 0) return null;

  const { name, symbology, digits } = barcode;
  const expectedCheckDigit = calculateGs1CheckDigit(digits.slice(0, -1));
  const isValid = digits.endsWith(expectedCheckDigit);
  const prefix = getGs1Prefix(digits);
  const isRestrictedEan8 = symbology === 'ean8' && digits.startsWith('0');
  return {
    confidence: isValid ? Confidence.likely : Confidence.possible,
    verdict: createChecksumVerdict(isValid),
    headline: name,
    details: isValid
      ? compact([isRestrictedEan8 ? 'company-internal number' : describeGs1Prefix(Number(prefix))])
      : [`last digit should be ${expectedCheckDigit}`],
    preview: isValid ? { type: 'barcode', symbology, digits } : undefined,
    fields: compact([
      createField('Number', number),
      digits !== number && createField('As UPC-A', digits),
      digits.length === 14 && createField('Packaging indicator', digits.charAt(0)),
      createField('GS1 prefix', prefix),
      createField('Check digit', digits.slice(-1)),
      isValid
        ? createField('GTIN-14', digits.padStart(14, '0'))
        : createField('Expected check digit', expectedCheckDigit),
    ]),
  };
}

export const gtinDetector: Detector<'gtin'> = { kind: 'gtin', label: 'GTIN', detect: detectGtin };
