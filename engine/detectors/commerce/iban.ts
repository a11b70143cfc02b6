import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { findCountry, formatCountry } from '@/engine/shared/countries';
import { createField } from '@/engine/shared/fields';
import { createChecksumVerdict, createError } from '@/engine/shared/notices';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';

type CountrySpecification = (typeof import('ibantools').countrySpecs)[string];

/** ISO 13616: a country code, two check digits and up to 30 letters or digits, optionally in groups. */
const IBAN_PATTERN = /^(?:IBAN:? ?)?([A-Z]{2} ?\d{2}(?:[\s.-]{0,2}[A-Z\d]){10,31})$/i;

/** Converts an inclusive range such as "0-3" to slice indexes. An absent range is empty. */
function parseRange(range: string | undefined): { start: number; end: number } {
  const [start = 0, lastIndex = -1] = range?.split('-').map(Number) ?? [];
  return { start, end: lastIndex + 1 };
}

/**
 * Splits `bban` at the bank and branch codes. The account part is the rest, with any national check digits.
 * `extractIBAN` is unsuitable: its account numbers are wrong for Belgium, Finland, Italy and other countries.
 */
function createBbanFields(bban: string, specification: CountrySpecification): Field[] {
  const bankRange = parseRange(specification.bank_identifier);
  const branchRange = parseRange(specification.branch_indentifier);
  const accountIndex = Math.max(bankRange.end, branchRange.end);
  // The table gives Jordan's branch range for its bank code too.
  const hasBankCode = bankRange.end !== branchRange.end;
  return compact([
    hasBankCode && createField('Bank code', bban.slice(bankRange.start, bankRange.end)),
    createField('Branch code', bban.slice(branchRange.start, branchRange.end)),
    accountIndex > 0 && createField('Account part', bban.slice(accountIndex)),
    createField('Domestic account (BBAN)', bban),
  ]);
}

function detectIban(value: InputValue): Detection | null {
  const groupedIban = typeof value === 'string' ? IBAN_PATTERN.exec(value)?.[1] : undefined;
  if (groupedIban === undefined) return null;

  const { countrySpecs, friendlyFormatIBAN, validateIBAN, ValidationErrorsIBAN } =
    require('ibantools') as typeof import('ibantools');
  const iban = groupedIban.replace(/[\s.-]/g, '').toUpperCase();
  const countryCode = iban.slice(0, 2);
  const country = findCountry(countryCode);
  const specification = countrySpecs[countryCode] ?? {};
  const { chars: expectedLength, bban_regexp: accountPattern } = specification;
  if (!country || !expectedLength || !accountPattern) return null;

  const countryField = createField('Country', country.name);
  if (iban.length !== expectedLength) {
    if (Math.abs(iban.length - expectedLength) > 2 || !/\d{7}/.test(iban)) return null;
    return {
      confidence: Confidence.possible,
      verdict: createError(`Wrong length: ${iban.length} characters instead of ${expectedLength}`),
      headline: formatCountry(country),
      fields: compact([createField('IBAN', iban), countryField]),
    };
  }
  // A letter typed for a digit, such as O for 0, leaves a long run of digits and fails the checksum below.
  const hasAccountFormat = new RegExp(accountPattern).test(iban.slice(4));
  if (!hasAccountFormat && !/\d{7}/.test(iban)) return null;

  const isValid =
    hasAccountFormat && !validateIBAN(iban).errorCodes.includes(ValidationErrorsIBAN.WrongIBANChecksum);
  return {
    confidence: isValid ? Confidence.certain : Confidence.likely,
    verdict: createChecksumVerdict(isValid),
    headline: formatCountry(country),
    fields: compact([
      createField('IBAN', iban),
      createField('Grouped', friendlyFormatIBAN(iban)),
      countryField,
      createField('Check digits', iban.slice(2, 4)),
      ...createBbanFields(iban.slice(4), specification),
    ]),
  };
}

export const ibanDetector: Detector<'iban'> = { kind: 'iban', label: 'IBAN', detect: detectIban };
