import type { Detection, InputValue } from '@/engine/detector';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { createBytesField, createField, createInspectableField } from './fields';
import { decodeReadableText } from './readableText';

/** The parts of a detection that every encoding shares. `output` is text whenever it is readable. */
export type DecodedOutput = Required<
  Pick<Detection, 'headline' | 'fields' | 'nestedValues' | 'describeChildren'>
> & {
  output: InputValue;
};

/** Longer text is shown as the card's content instead of its headline. */
const MAX_QUOTED_LENGTH = 80;

function describeOutput(output: InputValue, size: string, encoding?: string): DecodedOutput {
  const isText = typeof output === 'string';
  const isQuoted =
    isText && output.length <= MAX_QUOTED_LENGTH && output.trim() !== '' && !output.trim().includes('\n');
  const description = `${size} of ${isText ? 'text' : 'binary data'}`;
  return {
    output,
    headline: isQuoted ? output : description,
    fields: compact([
      isText
        ? createInspectableField('Decoded text', output, { isContent: !isQuoted })
        : createBytesField('Decoded bytes', output, { isContent: true }),
      createField('Text encoding', encoding),
      createField('Decoded size', size),
    ]),
    nestedValues: [{ role: 'decoded', value: output }],
    // The child card shows the content, and quoting it here could expose a secret in encoded form.
    describeChildren: () => description,
  };
}

/** Describes the output of an encoding that yields text, such as URL encoding. */
export function describeDecodedText(text: string): DecodedOutput {
  return describeOutput(text, formatCount(text.length, 'character'));
}

/** Describes the output of an encoding that yields bytes, such as Base64. */
export function describeDecodedBytes(bytes: Uint8Array): DecodedOutput {
  const readableText = decodeReadableText(bytes);
  return describeOutput(
    readableText?.text ?? bytes,
    formatCount(bytes.length, 'byte'),
    readableText?.encoding,
  );
}
