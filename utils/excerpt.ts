import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { ValueFormat } from '@/types/field';
import { createHexExcerpt } from './codeLines';
import { createMaskedExcerpt, SECRET_MASK } from './secrets';

type ExcerptSize = { lineCount: number; length: number };

type Excerpt = { text: string; isComplete: boolean; hasMask: boolean };

function findExcerptLength(value: string, { lineCount, length }: ExcerptSize): number {
  return value.slice(0, length).split('\n', lineCount).join('\n').length;
}

/** Whether any part of `value` holds one of `secrets`. A `bytes` value holds a secret as its UTF-8 bytes. */
export function containsSecret(value: string, secrets: readonly string[], format?: ValueFormat): boolean {
  return secrets.some((secret) => {
    const forms = format === 'bytes' ? [secret, toHex(utf8fromStringLoose(secret))] : [secret];
    return createMaskedExcerpt(value, forms, value.length) !== value;
  });
}

/** Returns the start of `value` for display, with `secrets` masked. A hex view is masked as a whole. */
export function createExcerpt(
  value: string,
  secrets: readonly string[],
  size: ExcerptSize,
  format?: ValueFormat,
): Excerpt {
  const isFullyMasked = format === 'bytes' ? containsSecret(value, secrets, format) : secrets.includes(value);
  if (isFullyMasked) return { text: SECRET_MASK, isComplete: true, hasMask: true };
  if (format === 'bytes') return { ...createHexExcerpt(value, size.lineCount), hasMask: false };

  const trimmedValue = value.trimEnd();
  const length = findExcerptLength(trimmedValue, size);
  const text = createMaskedExcerpt(trimmedValue, secrets, length);
  return {
    text,
    isComplete: length === trimmedValue.length,
    hasMask: text !== createMaskedExcerpt(trimmedValue, [], length),
  };
}
