import { Confidence } from '@/engine/confidence';
import type { Detection } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import { createWarning } from '@/engine/shared/notices';
import { removePartialCharacter } from '@/engine/shared/readableText';
import { rateOutput } from './outputEvidence';

export const TRUNCATION_NOTICE = createWarning('The end is cut off or damaged');

const ENDING_LENGTH = 16;

/** Removes the match of `pattern`, which ends in `$`, without searching all of `text`. */
export function removeEnding(text: string, pattern: RegExp): string {
  const ending = pattern.exec(text.slice(-ENDING_LENGTH))?.[0] ?? '';
  return text.slice(0, text.length - ending.length);
}

/** Describes the readable start of a malformed value. Only a long text is evidence for the encoding. */
export function describeTruncatedBytes(bytes: Uint8Array): Detection {
  const { output, ...description } = describeDecodedBytes(removePartialCharacter(bytes));
  return {
    ...description,
    confidence: rateOutput(output) === Confidence.certain ? Confidence.likely : Confidence.none,
    notices: [TRUNCATION_NOTICE],
  };
}
