import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { calculateEntropy, countCharacters } from '@/engine/shared/entropy';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { countUtf8Bytes } from '@/utils/inputSize';

const CHARACTER_CLASSES: [name: string, pattern: RegExp][] = [
  ['lower case', /[a-z]/],
  ['upper case', /[A-Z]/],
  ['digits', /\d/],
  ['symbols', /[!-/:-@[-`{-~]/],
  ['white space', /\s/],
  ['non-ASCII', /[^\0-\x7f]/],
];

function countCodePoints(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

function detectPlainText(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const length = formatCount(countCodePoints(value), 'character');
  const counts = countCharacters(value);
  const distinctCharacters = [...counts.keys()].join('');
  const classes = CHARACTER_CLASSES.filter(([, pattern]) => pattern.test(distinctCharacters))
    .map(([name]) => name)
    .join(', ');
  const entropy = `${calculateEntropy(value, counts).toFixed(2)} bits per character`;
  return {
    confidence: Confidence.possible,
    headline: length,
    details: value === '' ? [] : [classes, entropy],
    fields: compact([
      createField('Length', length),
      createField('Size in UTF-8', formatCount(countUtf8Bytes(value), 'byte')),
      createField('Lines', (counts.get('\n') ?? 0) + 1),
      createField('Character classes', classes),
      createField('Entropy', entropy),
    ]),
  };
}

export const plainTextDetector: Detector<'plain-text'> = {
  kind: 'plain-text',
  label: 'Plain text',
  detect: detectPlainText,
};
