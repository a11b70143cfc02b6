import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

export const MAX_INPUT_BYTES = 1_048_576;

export const INPUT_TOO_LARGE_MESSAGE = 'Input too large (1 MB max).';

/** One UTF-16 code unit takes between one and three bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export function countUtf8Bytes(text: string): number {
  return /[\x80-\uffff]/.test(text) ? utf8fromStringLoose(text).length : text.length;
}

export function isInputTooLarge(input: string): boolean {
  if (input.length > MAX_INPUT_BYTES) return true;
  if (input.length * MAX_BYTES_PER_CODE_UNIT <= MAX_INPUT_BYTES) return false;
  return countUtf8Bytes(input) > MAX_INPUT_BYTES;
}
