import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import { endsInUnopenedParenthesis } from '@/engine/shared/freeText/textCandidates';

const PASTE_NOISE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|&amp;/;

/**
 * Rates a value whose syntax accepts almost any character. With final punctuation, an invisible character or an
 * HTML escape, it stays below `certain`, so that the reading of a cleaned or decoded variant wins.
 */
export function rateOpenEndedValue(text: string): ConfidenceLevel {
  const endsInPunctuation = ',;.'.includes(text.slice(-1)) || endsInUnopenedParenthesis(text);
  return endsInPunctuation || PASTE_NOISE.test(text) ? Confidence.likely : Confidence.certain;
}
