import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { findTextMembers } from '@/engine/shared/textMembers';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';

/** Text without a delimiter is one word, which the other detectors have already read. */
const DELIMITER = /[^\w.]/;

function detectEmbeddedValues(value: InputValue, { workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string' || !DELIMITER.test(value)) return null;
  const { nestedValues, notices } = findTextMembers(value, workBudget);
  if (nestedValues.length === 0) return null;
  const lineCount = value.split('\n').length;
  const place = lineCount > 1 ? formatCount(lineCount, 'line') : 'the text';
  return {
    confidence: Confidence.likely,
    headline: `Values in ${place}`,
    describeChildren: (children) => `${formatCount(children.length, 'value')} found in ${place}`,
    fields: compact([createField('Text', value, { isContent: true })]),
    notices,
    nestedValues,
  };
}

export const embeddedValuesDetector: Detector<'embedded-values'> = {
  kind: 'embedded-values',
  label: 'Embedded values',
  detect: detectEmbeddedValues,
};
