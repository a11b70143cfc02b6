import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { findCountry, formatCountry } from '@/engine/shared/countries';
import { createField } from '@/engine/shared/fields';
import { createChecksumVerdict, createError } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

/** ISO 13616: a country code, two check digits and up to 30 letters or digits, optionally in groups. */
const IBAN_PATTERN = /^(?:IBAN:? ?)?([A-Z]{2} ?\d{2}(?:[\s.-]{0,2}[A-Z\d]){10,31})$/i;

function detectIban(value: InputValue): Detection | null {
  const groupedIban = typeof value === 'string' ? IBAN_PATTERN.exec(value)?.[1] : undefined;
  if (groupedIban === undefined) return null;

  const { countrySpecs, extractIBAN, friendlyFormatIBAN, validateIBAN, ValidationErrorsIBAN } =
    require('ibantools') as typeof import('ibantools');
  const iban = groupedIban.replace(/[\s.-]/g, '').toUpperCase();
  const countryCode = iban.slice(0, 2);
  const country = findCountry(countryCode);
  const { chars: expectedLength, bban_regexp: accountPattern } = countrySpecs[countryCode] ?? {};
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
  const { bankIdentifier, branchIdentifier, accountNumber } = extractIBAN(iban);
  return {
    confidence: isValid ? Confidence.certain : Confidence.likely,
    verdict: createChecksumVerdict(isValid),
    headline: formatCountry(country),
    fields: compact([
      createField('IBAN', iban),
      createField('Grouped', friendlyFormatIBAN(iban)),
      countryField,
      createField('Check digits', iban.slice(2, 4)),
      createField('Bank code', bankIdentifier),
      createField('Branch code', branchIdentifier),
      createField('Account number', accountNumber),
      createField('Domestic account (BBAN)', iban.slice(4)),
    ]),
  };
}

export const ibanDetector: Detector<'iban'> = { kind: 'iban', label: 'IBAN', detect: detectIban };
