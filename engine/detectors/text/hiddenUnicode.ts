import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { decodeReadableText } from '@/engine/shared/readableText';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatCount, formatInteger } from '@/utils/format';
import { describeCodePoint, findHiddenRuns, getCarriedByte, type HiddenRun } from './hiddenCharacters';

const DIRECTION_OVERRIDE = /[\u202d\u202e]/;
const COST_PER_RUN = 2;

function countByName(codePoints: number[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const name of codePoints.map(describeCodePoint)) counts.set(name, (counts.get(name) ?? 0) + 1);
  return counts;
}

function listCodePoints(text: string): number[] {
  const codePoints: number[] = [];
  for (let index = 0; index < text.length; index += 1) {
    const codePoint = text.codePointAt(index) ?? 0;
    codePoints.push(codePoint);
    if (codePoint > 0xffff) index += 1;
  }
  return codePoints;
}

function removeRuns(text: string, runs: HiddenRun[]): string {
  let visibleText = '';
  let offset = 0;
  for (const run of runs) {
    visibleText += text.slice(offset, run.index);
    offset = run.index + run.text.length;
  }
  return visibleText + text.slice(offset);
}

function createVerdict(hiddenCharacters: string, count: number, carriedText: string | undefined): Notice {
  if (carriedText) return createError('Hidden message');
  if (DIRECTION_OVERRIDE.test(hiddenCharacters)) return createError('Text is displayed out of order');
  return createWarning(formatCount(count, 'invisible character'));
}

function detectHiddenUnicode(value: InputValue, { workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string') return null;
  const runs = findHiddenRuns(value);
  workBudget.charge(runs.length * COST_PER_RUN);
  const [firstRun] = runs;
  if (!firstRun) return null;

  const hiddenCharacters = runs.map((run) => run.text).join('');
  const codePoints = listCodePoints(hiddenCharacters);
  const countsByName = countByName(codePoints);
  const [firstName = '', ...otherNames] = countsByName.keys();
  const carriedText = decodeReadableText(Uint8Array.from(compact(codePoints.map(getCarriedByte))))?.text;
  return {
    confidence: Confidence.likely,
    verdict: createVerdict(hiddenCharacters, codePoints.length, carriedText),
    headline: carriedText || firstName,
    details: !carriedText && otherNames.length > 0 ? [formatCount(otherNames.length, 'other type')] : [],
    fields: compact([
      createInspectableField('Hidden message', carriedText),
      ...[...countsByName].map(([name, count]) => createField(`Found ${formatCount(count, 'time')}`, name)),
      createField(
        'First position',
        `Character ${formatInteger(listCodePoints(value.slice(0, firstRun.index)).length + 1)}`,
      ),
      createInspectableField('Without hidden characters', removeRuns(value, runs)),
    ]),
    nestedValues: carriedText ? [{ role: 'member', origin: 'hidden message', value: carriedText }] : [],
  };
}

export const hiddenUnicodeDetector: Detector<'hidden-unicode'> = {
  kind: 'hidden-unicode',
  label: 'Hidden characters',
  detect: detectHiddenUnicode,
};
