import { Confidence } from '@/engine/confidence';
import type { Detection } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { findTextMembers } from '@/engine/shared/textMembers';
import type { ValueFormat } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';

/** `line` and `column` start at 1. */
export type SyntaxFault = { line: number; column: number; cause: string };

type ScannedText = Pick<Detection, 'fields' | 'nestedValues'>;

function scanText(text: string, format: ValueFormat): ScannedText {
  return {
    fields: compact([createField('Text', text, { format, isContent: true })]),
    nestedValues: findTextMembers(text),
  };
}

/** The verdict and headline of every document with a syntax error. */
export function describeFault({ line, column, cause }: SyntaxFault): Pick<Detection, 'verdict' | 'headline'> {
  return { verdict: createError(`Invalid at line ${line}, column ${column}`), headline: cause };
}

/** Names `fault`, and scans `text` for values as if it were free text. */
export function describeInvalidText(text: string, format: ValueFormat, fault: SyntaxFault): Detection {
  return { confidence: Confidence.likely, ...describeFault(fault), ...scanText(text, format) };
}

/** Scans a document that is beyond its parser's limits for values. */
export function describeOversizedText(text: string, format: ValueFormat, maxLength: number): Detection {
  const cause = text.length > maxLength ? `Over ${maxLength / 1024} KB` : 'Nested too deeply';
  return {
    confidence: Confidence.likely,
    headline: formatCount(text.length, 'character'),
    notices: [createWarning(`${cause}, so it was searched for values but not checked`)],
    ...scanText(text, format),
  };
}
