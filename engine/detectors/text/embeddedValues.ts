import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue, NestedValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { findTextMembers } from '@/engine/shared/freeText/textMembers';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';

/** Text without a delimiter is one word, which the other detectors have already read. */
const DELIMITER = /[^\w.]/;
/** The terminal codes for color and emphasis, as saved CI logs contain them. */
const STYLE_CODES = /\x1b\[[\d;]{0,40}m/g;
/** The start of an ISO 8601 or access-log time. */
const LOG_TIME_START = /^(?:\d{4}[/-]\d\d[/-]\d\d[ T]|\d\d\/[A-Z][a-z]{2}\/\d{4}:)/;

function isLogTime({ value }: NestedValue): boolean {
  return typeof value === 'string' && LOG_TIME_START.test(value);
}

/** A log has a time on every line. All but the first go last, so that they do not bury the other values. */
function moveLaterTimesToEnd(members: NestedValue[]): NestedValue[] {
  const laterTimes = new Set(members.filter(isLogTime).slice(1));
  return members.filter((member) => !laterTimes.has(member)).concat([...laterTimes]);
}

function detectEmbeddedValues(value: InputValue, { workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string' || !DELIMITER.test(value)) return null;
  const unstyledText = value.includes('\x1b') ? value.replace(STYLE_CODES, '') : value;
  const { nestedValues, notices } = findTextMembers(unstyledText, workBudget);
  if (nestedValues.length === 0) return null;
  const secrets = new Set(nestedValues.filter(({ isSecret }) => isSecret).map((member) => member.value));
  const lineCount = value.split('\n').length;
  const extent = lineCount > 1 ? formatCount(lineCount, 'line') : 'the text';
  return {
    confidence: Confidence.likely,
    // A card without children is shown only for its secrets.
    headline: `${formatCount(secrets.size, 'secret')} found in ${extent}`,
    describeChildren: (children) => `${formatCount(children.length, 'value')} found in ${extent}`,
    fields: compact([createField('Text', value, { isContent: true })]),
    notices,
    nestedValues: moveLaterTimesToEnd(nestedValues),
  };
}

export const embeddedValuesDetector: Detector<'embedded-values'> = {
  kind: 'embedded-values',
  label: 'Embedded values',
  detect: detectEmbeddedValues,
};
