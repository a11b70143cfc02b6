import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { flattenCards } from '@/engine';
import { inspectInput } from '@/test/engine/support/inspect';
import { readKindExamples } from '@/test/engine/support/kindExamples';

const FRAGMENTS = [
  ...'{}[]()<>"\'\\/%&=?#@:;,.-+*$ \t\n\0\u200b\u202e\ud800😀é',
  ...[
    '0',
    '-1',
    '1e999',
    '9'.repeat(20),
    'null',
    '[]',
    '{}',
    '%zz',
    '__proto__',
    'constructor',
    '"toString"',
    '[null]',
    '""',
  ],
];
const BYTE_FRAGMENTS = [
  '\0',
  '\x01',
  '\x30',
  '\x7f',
  '\x80',
  '\x84',
  '\xff',
  '\xff'.repeat(8),
  '\0'.repeat(4),
];
const ENCODED_RUN = /[\w+/-]{16,}(?:\n[\w+/-]+)*=*/g;
/** Characters, words, and JSON values. */
const UNIT_PATTERNS = [/[^]/g, /\w+|[^]/g, /"[^"]*"|\[[^\]]*\]|\w+|[^]/g];

/** Each edit replaces up to `deleteCount` units with `fragment`, or repeats what precedes them. */
function createEditsArbitrary(fragments) {
  const edit = fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.constantFrom(0, 1, 1, 1, 2, 8, Infinity),
    fragment: fc.oneof(
      fc.constantFrom('', null, ...fragments),
      fc.string({ unit: 'binary-ascii', maxLength: 2 }),
    ),
    unitPattern: fc.constantFrom(...UNIT_PATTERNS),
  });
  return fc.array(edit, { minLength: 1, maxLength: 3 });
}

function applyEdit(text, { position, deleteCount, fragment, unitPattern }) {
  const units = text.match(unitPattern) ?? [];
  const index = position % (units.length + 1);
  units.splice(index, deleteCount, fragment ?? units.slice(Math.max(0, index - 8), index).join(''));
  return units.join('');
}

function mutateBytes(bytes, edits) {
  return Buffer.from(edits.reduce(applyEdit, bytes.toString('latin1')), 'latin1');
}

/** Mutates the bytes under one Base64 or hex run of `text`, such as a JWT's claims or a certificate's DER. */
function mutateEncodedRun(text, run, edits) {
  const base64Encoding = /[+/=\n]/.test(run) ? 'base64' : 'base64url';
  const encoding = /^[\da-f]+$/i.test(run) ? 'hex' : base64Encoding;
  return text.replace(run, () => mutateBytes(Buffer.from(run, encoding), edits).toString(encoding));
}

function listDecodedBytes(text) {
  const fields = flattenCards(inspectInput(text)).flatMap((card) => card.fields);
  return fields.filter(({ format }) => format === 'bytes').map(({ value }) => Buffer.from(value, 'hex'));
}

/** Inputs that differ from one of `examples` in a few characters, or in a few bytes under an encoding. */
export function createMutationArbitrary(examples = readKindExamples().map(({ input }) => input)) {
  const textEdits = createEditsArbitrary(FRAGMENTS);
  const byteEdits = createEditsArbitrary([...FRAGMENTS, ...BYTE_FRAGMENTS]);
  const encodedRuns = examples.flatMap((text) =>
    (text.match(ENCODED_RUN) ?? []).map((run) => ({ text, run })),
  );
  const chooseFrom = (items) => fc.noBias(fc.nat(items.length - 1)).map((index) => items[index]);

  const mutatedText = fc
    .tuple(chooseFrom(examples), textEdits)
    .map(([text, edits]) => edits.reduce(applyEdit, text));
  const mutatedRun = fc
    .tuple(chooseFrom(encodedRuns), byteEdits)
    .map(([{ text, run }, edits]) => mutateEncodedRun(text, run, edits));
  const mutatedBytes = fc
    .tuple(chooseFrom(examples.flatMap(listDecodedBytes)), byteEdits)
    .map(([bytes, edits]) => mutateBytes(bytes, edits).toString('base64'));
  const nestedText = fc.oneof(
    mutatedText.map((text) => JSON.stringify({ value: text })),
    mutatedText.map((text) => gzipSync(text).toString('base64')),
  );
  return fc.oneof(
    { arbitrary: mutatedText, weight: 5 },
    { arbitrary: mutatedRun, weight: 3 },
    mutatedBytes,
    nestedText,
  );
}
