import { inspect } from '@/test/engine/support/inspect';

/** The cards of `input` as one line of ASCII, so that the output of two JavaScript engines can be compared. */
export function serializeCards(input: string) {
  return JSON.stringify(inspect(input)).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
