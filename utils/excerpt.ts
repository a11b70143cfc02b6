import type { ValueFormat } from '@/types/field';
import { createHexExcerpt } from './codeLines';
import { createMaskedExcerpt, SECRET_MASK } from './secrets';

type ExcerptSize = { lineCount: number; length: number };

type Excerpt = { text: string; isComplete: boolean; hasMask: boolean };

function findExcerptLength(value: string, { lineCount, length }: ExcerptSize): number {
  return value.slice(0, length).split('\n', lineCount).join('\n').length;
}

/** Returns the start of `value` for display, with `secrets` masked. */
export function createExcerpt(
  value: string,
  secrets: readonly string[],
  size: ExcerptSize,
  format?: ValueFormat,
): Excerpt {
  if (secrets.includes(value)) return { text: SECRET_MASK, isComplete: true, hasMask: true };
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
