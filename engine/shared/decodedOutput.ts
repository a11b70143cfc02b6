import { toHex } from '@exodus/bytes/hex.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { Card } from '@/engine/card';
import type { Detection, InputValue } from '@/engine/detector';
import type { Kind } from '@/engine/registry';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { createBytesField, createField, createInspectableField } from './fields';
import { decodeReadableText, decodeWindows1252Text } from './readableText';

/** The parts of a detection that every encoding shares. `output` is text whenever it is readable. */
export type DecodedOutput = Required<
  Pick<Detection, 'headline' | 'fields' | 'nestedValues' | 'describeChildren'>
> & {
  output: InputValue;
};

/** Longer text is shown as the card's content instead of its headline. */
const MAX_QUOTED_LENGTH = 80;
const STRING_SEARCH_SIZE = 4096;
const PROTOBUF_STRING_TAG = 0x0a;
const DECODED_TEXT_LABEL = 'Decoded text';

const BINARY_FORMAT_NAMES: Partial<Record<Kind, string>> = {
  gzip: 'gzip',
  zlib: 'zlib',
  deflate: 'deflate',
  protobuf: 'Protobuf',
  cbor: 'CBOR',
  msgpack: 'MessagePack',
};

/** The printable runs near the start of `bytes`, one on each line, as `strings` prints them. */
function extractStrings(bytes: Uint8Array): string | undefined {
  return latin1toString(bytes.subarray(0, STRING_SEARCH_SIZE))
    .match(/[ -~]{8,}/g)
    ?.join('\n');
}

/** The strings in which the fields of a decoded output show `output`. */
export function listDisplayedForms(output: InputValue): string[] {
  return typeof output === 'string' ? [output] : compact([toHex(output), extractStrings(output)]);
}

function describeBinaryData(size: string, [firstChild]: Card[]): string {
  return `${size} of ${(firstChild && BINARY_FORMAT_NAMES[firstChild.kind]) ?? 'binary'} data`;
}

/** A quotation would repeat a child's content, show only another encoding, or expose a secret in encoded form. */
function preventsQuotation(child: Card): boolean {
  return (
    child.secrets.length > 0 ||
    child.fields.some((field) => field.isContent || field.label === DECODED_TEXT_LABEL)
  );
}

function describeOutput(output: InputValue, size: string, encoding?: string): DecodedOutput {
  const isText = typeof output === 'string';
  const isQuoted =
    isText && output.length <= MAX_QUOTED_LENGTH && output.trim() !== '' && !output.trim().includes('\n');
  const description = isText ? `${size} of text` : describeBinaryData(size, []);
  return {
    output,
    headline: isQuoted ? output : description,
    fields: compact([
      isText
        ? createInspectableField(DECODED_TEXT_LABEL, output, { isContent: !isQuoted })
        : createBytesField('Decoded bytes', output, { isContent: true }),
      !isText && createInspectableField('Readable strings', extractStrings(output)),
      createField('Text encoding', encoding),
      createField('Decoded size', size),
    ]),
    nestedValues: [{ role: 'decoded', value: output }],
    describeChildren: (children) => {
      if (!isText) return describeBinaryData(size, children);
      return isQuoted && !children.some(preventsQuotation) ? output : description;
    },
  };
}

/** Describes the output of an encoding that yields text, such as URL encoding. */
export function describeDecodedText(text: string): DecodedOutput {
  return describeOutput(text, formatCount(text.length, 'character'));
}

/** A Protobuf message with one string is readable, because its tag is a line feed and its length a character. */
function isProtobufString(bytes: Uint8Array): boolean {
  return bytes[0] === PROTOBUF_STRING_TAG && bytes[1] === bytes.length - 2;
}

/** Describes the output of an encoding that yields bytes, such as Base64. */
export function describeDecodedBytes(bytes: Uint8Array): DecodedOutput {
  const readableText = isProtobufString(bytes)
    ? null
    : (decodeReadableText(bytes) ?? decodeWindows1252Text(bytes));
  return describeOutput(
    readableText?.text ?? bytes,
    formatCount(bytes.length, 'byte'),
    readableText?.encoding,
  );
}
