import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatInteger } from '@/utils/format';

/** A 256-bit number has 78 decimal digits. */
const DECIMAL_PATTERN = /^(-?)(\d{1,78}|[1-9]\d{0,2}(?:[,_]\d{3}){1,25})$/;
const PREFIXED_PATTERN = /^(-?)(0x[\da-f][\da-f_]{0,31}|0o[0-7][0-7_]{0,42}|0b[01][01_]{0,127})$/i;
const WORD_SIZES = [8, 16, 32, 64];
const SIZE_UNITS = ['KiB', 'MiB', 'GiB', 'TiB', 'PiB', 'EiB'];

function formatDataSize(number: bigint): string | null {
  // Older Hermes versions convert a 64-bit BigInt to a number as if it were signed.
  const byteCount = Number(number.toString());
  const exponent = Math.floor(Math.log2(byteCount) / 10);
  const unit = SIZE_UNITS[exponent - 1];
  return unit === undefined ? null : `${Number((byteCount / 1024 ** exponent).toFixed(2))} ${unit}`;
}

function formatIpv4Address(address: number): string {
  return [24, 16, 8, 0].map((shift) => (address >>> shift) & 0xff).join('.');
}

/** What else a non-negative number often stands for. */
function createUnsignedFields(number: bigint, options: DetectOptions): (Field | null | false)[] {
  const bitCount = number.toString(2).length;
  const isAddressSized = bitCount > 24 && bitCount <= 32;
  return [
    createField('Bits', bitCount),
    WORD_SIZES.includes(bitCount) &&
      createField(`As signed ${bitCount}-bit`, number - (1n << BigInt(bitCount))),
    createField('As a size in bytes', formatDataSize(number)),
    isAddressSized && createInspectableField('As an IPv4 address', formatIpv4Address(Number(number))),
    isAddressSized && createTimeField('As Unix seconds', new Date(Number(number) * 1000), options),
  ];
}

function createTwosComplementField(negativeNumber: bigint): Field | null {
  const wordSize = [32n, 64n].find((size) => negativeNumber >= -(1n << (size - 1n)));
  if (wordSize === undefined) return null;
  return createField(
    `Two’s complement, ${wordSize}-bit`,
    `0x${((1n << wordSize) + negativeNumber).toString(16)}`,
  );
}

function detectInteger(value: InputValue, options: DetectOptions): Detection | null {
  const match =
    typeof value === 'string' ? (DECIMAL_PATTERN.exec(value) ?? PREFIXED_PATTERN.exec(value)) : null;
  if (match === null) return null;
  const [, sign = '', digits = ''] = match;
  const magnitude = BigInt(digits.replace(/[,_]/g, ''));
  const hex = `${sign}0x${magnitude.toString(16)}`;
  return {
    confidence: Confidence.possible,
    headline: sign + formatInteger(magnitude),
    details: [hex],
    fields: compact([
      createField('Decimal', `${sign}${magnitude}`),
      createField('Hex', hex),
      createField('Octal', `${sign}0o${magnitude.toString(8)}`),
      createField('Binary', `${sign}0b${magnitude.toString(2)}`),
      ...(sign ? [createTwosComplementField(-magnitude)] : createUnsignedFields(magnitude, options)),
    ]),
  };
}

export const integerDetector: Detector<'integer'> = {
  kind: 'integer',
  label: 'Integer',
  detect: detectInteger,
};
