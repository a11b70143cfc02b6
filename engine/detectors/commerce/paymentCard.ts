import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createSecretField } from '@/engine/shared/fields';
import { createChecksumVerdict } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { maskMiddle } from '@/utils/secrets';
import { hasValidGs1CheckDigit, hasValidLuhnCheckDigit } from './checkDigits';

/** Numbers of 17 or 18 digits are far more often Snowflake IDs, and of 14, except Diners Club's, GTINs. */
const BARE_PATTERN = /^(?:[2-69]\d{14,15}|[2-6]\d{18}|3\d{13})$/;
const GROUPED_PATTERN =
  /^[2-69]\d{3}[ .-]{1,3}(?:\d{6}[ .-]{1,3}\d{4,5}|\d{4}[ .-]{1,3}\d{4}[ .-]{1,3}\d{2,4}(?:[ .-]{1,3}\d{1,3})?)$/;
const GTIN_LENGTH = 14;
const COMMON_LENGTHS = [15, 16];

function rateNumber(isValid: boolean, isGrouped: boolean): ConfidenceLevel {
  if (isValid) return Confidence.certain;
  return isGrouped ? Confidence.likely : Confidence.possible;
}

function detectPaymentCard(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const isGrouped = GROUPED_PATTERN.test(value);
  if (!isGrouped && !BARE_PATTERN.test(value)) return null;
  if (value.length === GTIN_LENGTH && hasValidGs1CheckDigit(value)) return null;

  const findBrands = require('credit-card-type') as typeof import('credit-card-type');
  const digits = value.replace(/\D/g, '');
  const brand = findBrands(digits).find(({ lengths }) => lengths.includes(digits.length));
  const isValid = hasValidLuhnCheckDigit(digits);
  if (brand === undefined || !(isValid || isGrouped || COMMON_LENGTHS.includes(digits.length))) return null;

  return {
    confidence: rateNumber(isValid, isGrouped),
    verdict: createChecksumVerdict(isValid),
    headline: brand.niceType,
    details: [maskMiddle(digits, 0, 4)],
    fields: compact([
      createSecretField('Number', digits),
      createField('Brand', brand.niceType),
      createField('Issuer prefix (BIN)', digits.slice(0, 6)),
      createField('Last four digits', digits.slice(-4)),
      createField('Length', `${digits.length} digits`),
    ]),
    secrets: [value],
  };
}

export const paymentCardDetector: Detector<'payment-card'> = {
  kind: 'payment-card',
  label: 'Payment card',
  // Their cards would show the number unmasked.
  supersedes: ['integer', 'gtin', 'hex', 'base64', 'char-codes'],
  detect: detectPaymentCard,
};
