import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { findCountry, formatCountry } from '@/engine/shared/countries';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

/** With a plus sign, or with the 00 exit code and a space, because other digit strings also start with 00. */
const INTERNATIONAL_PATTERN =
  /^(?:tel: ?)?(?:\(?\+|00(?=[1-9]\d{0,2} ))( ?[1-9][\d ()./‐‑–-]{5,24}\d(?:[ ,;]{0,2}(?:x|ext[.=]?) ?\d{1,6})?)$/i;
/** The only national notation that identifies its numbering plan. */
const NORTH_AMERICAN_PATTERN = /^(?:tel: ?)?(?:1[ -])?(?:\([2-9]\d\d\) ?|[2-9]\d\d[.-])[2-9]\d\d[.-]\d{4}$/i;
/** A signed decimal, such as a longitude. The `+1.4155550132` of WHOIS records has more digits. */
const DECIMAL_PATTERN = /^\+\d+\.\d{1,7}$/;

function extractNumber(text: string): string | null {
  if (NORTH_AMERICAN_PATTERN.test(text)) return text.replace(/^tel: ?/i, '');
  const digits = INTERNATIONAL_PATTERN.exec(text)?.[1];
  return digits === undefined || DECIMAL_PATTERN.test(text) ? null : `+${digits}`;
}

function rateNotation(text: string): ConfidenceLevel {
  if (/^tel:/i.test(text)) return Confidence.certain;
  return /[(+]/.test(text) ? Confidence.likely : Confidence.possible;
}

function detectPhoneNumber(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const text = extractNumber(value);
  if (text === null) return null;
  const { parsePhoneNumberFromString } =
    require('libphonenumber-js/min') as typeof import('libphonenumber-js/min');
  const phoneNumber = parsePhoneNumberFromString(text, 'US');
  if (!phoneNumber?.isPossible()) return null;

  // The first possible country is the main one for the calling code.
  const country = findCountry(phoneNumber.country ?? phoneNumber.getPossibleCountries()[0] ?? '');
  const isValid = phoneNumber.isValid();
  return {
    confidence: rateNotation(value),
    headline: country ? formatCountry(country) : 'International service',
    details: [phoneNumber.formatInternational()],
    fields: compact([
      createField('International', phoneNumber.formatInternational()),
      createField('National', phoneNumber.formatNational()),
      createField('E.164', phoneNumber.number),
      createField('Country', country?.name),
      createField('Calling code', `+${phoneNumber.countryCallingCode}`),
      createField('Extension', phoneNumber.ext),
      createField('URI', phoneNumber.getURI()),
    ]),
    notices: isValid ? [] : [createWarning('Not in a known range of numbers')],
  };
}

export const phoneNumberDetector: Detector<'phone-number'> = {
  kind: 'phone-number',
  label: 'Phone number',
  supersedes: ['url', 'semver'],
  detect: detectPhoneNumber,
};
