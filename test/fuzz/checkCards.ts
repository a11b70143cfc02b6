import assert from 'node:assert/strict';
import { flattenCards } from '@/engine';
import { inspectInput } from '@/test/engine/support/inspect';

/** What JavaScript prints for a value that a parser failed to check. */
const UNCHECKED_VALUE = /\bNaN\b|\bundefined\b|Invalid Date|\[object \w+\]|\[native code\]/;

/** Throws if a detector throws on `input`, or if a card has text that a screen could not show. */
export function checkCards(input: string) {
  const cards = flattenCards(inspectInput(input));
  assert.notEqual(cards.length, 0);
  for (const { kind, summary, fields, notices } of cards) {
    const texts = [
      summary,
      ...fields.flatMap(({ label, value, displayText = '' }) => [label, value, displayText]),
      ...notices.map(({ message }) => message),
    ];
    for (const text of texts)
      assert.equal(typeof text, 'string', `${kind} has a text of type ${typeof text}`);
    // These formats have such values, and the JSON error names them.
    if (UNCHECKED_VALUE.test(input) || ['cbor', 'msgpack'].includes(kind)) continue;
    assert.doesNotMatch(texts.join('\n'), UNCHECKED_VALUE, `${kind} shows an unchecked value`);
  }
}
