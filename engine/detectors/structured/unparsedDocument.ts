import { Confidence } from '@/engine/confidence';
import type { Detection } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { findTextMembers } from '@/engine/shared/freeText/textMembers';
import { createError, createWarning } from '@/engine/shared/notices';
import type { WorkBudget } from '@/engine/workBudget';
import type { ValueFormat } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';

/** `line` and `column` start at 1. */
export type SyntaxFault = { line: number; column: number; cause: string };

/** Why a document was not parsed. `cause` is text for the user. */
export type ParseLimit = { status: 'limit'; cause: string };

type ScannedText = Required<Pick<Detection, 'fields' | 'nestedValues' | 'notices'>>;

export const DEPTH_LIMIT: ParseLimit = { status: 'limit', cause: 'Nested too deeply' };
export const WORK_LIMIT: ParseLimit = { status: 'limit', cause: 'Too much to parse' };

export function createLengthLimit(maxLength: number): ParseLimit {
  return { status: 'limit', cause: `Over ${maxLength / 1024} KB` };
}

function scanText(text: string, format: ValueFormat, workBudget: WorkBudget): ScannedText {
  return {
    fields: compact([createField('Text', text, { format, isContent: true })]),
    ...findTextMembers(text, workBudget),
  };
}

/** The verdict and headline of every document with a syntax error. */
export function describeFault({ line, column, cause }: SyntaxFault): Pick<Detection, 'verdict' | 'headline'> {
  return { verdict: createError(`Invalid at line ${line}, column ${column}`), headline: cause };
}

/** Names `fault`, and scans `text` for values as if it were free text. */
export function describeInvalidText(
  text: string,
  format: ValueFormat,
  fault: SyntaxFault,
  workBudget: WorkBudget,
): Detection {
  return { confidence: Confidence.likely, ...describeFault(fault), ...scanText(text, format, workBudget) };
}

/** Scans a document that is beyond its parser's limits for values. */
export function describeOversizedText(
  text: string,
  format: ValueFormat,
  { cause }: ParseLimit,
  workBudget: WorkBudget,
): Detection {
  const scannedText = scanText(text, format, workBudget);
  return {
    ...scannedText,
    confidence: Confidence.likely,
    headline: formatCount(text.length, 'character'),
    notices: [
      createWarning(`${cause}, so it was searched for values but not checked`),
      ...scannedText.notices,
    ],
  };
}
