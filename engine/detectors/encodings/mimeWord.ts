import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { describeDecodedText } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { decodePercentBytes } from '@/engine/shared/percentEncoding';
import { compact } from '@/utils/compact';
import { decodeCharset } from './charset';

/** RFC 2047, with the optional language of RFC 2231. */
const ENCODED_WORD = /=\?([\w.:-]{1,40})(?:\*[\w-]{1,35})?\?([bq])\?([^?\n]{0,8192})\?=/gi;
const UNFOLDED_LINE_BREAK = /\n(?![ \t]|=\?)/;
/** Encoded words occur only in headers, which mail servers limit to about this size. */
const MAX_LENGTH = 128 * 1024;
const MAX_LISTED_CHARSET_COUNT = 8;

/** Adjacent words in one character set, with the plain text before them. */
type WordRun = { prefix: string; source: string; charset: string; byteString: string | null };

function decodeWord(encoding: string, payload: string): string | null {
  const bytes =
    encoding.toUpperCase() === 'B'
      ? decodeBase64(payload)
      : decodePercentBytes(payload.replaceAll('%', '%25').replaceAll('_', ' ').replaceAll('=', '%'));
  return bytes && latin1toString(bytes);
}

/** Joins adjacent words before decoding, because some mailers split a character between two of them. */
function findWordRuns(text: string): { runs: WordRun[]; suffix: string } {
  const runs: WordRun[] = [];
  let offset = 0;
  for (const { 0: source, 1: label = '', 2: encoding = '', 3: payload = '', index } of text.matchAll(
    ENCODED_WORD,
  )) {
    const gap = text.slice(offset, index);
    const charset = label.toUpperCase();
    const byteString = decodeWord(encoding, payload);
    const previousRun = gap.trim() === '' ? runs[runs.length - 1] : undefined;
    // Each ISO-2022-JP word ends in an escape sequence, and two in a row are an error.
    if (
      previousRun?.charset === charset &&
      charset !== 'ISO-2022-JP' &&
      previousRun.byteString !== null &&
      byteString !== null
    ) {
      previousRun.byteString += byteString;
      previousRun.source += gap + source;
    } else {
      runs.push({ prefix: previousRun ? '' : gap, source, charset, byteString });
    }
    offset = index + source.length;
  }
  return { runs, suffix: text.slice(offset) };
}

function detectMimeWord(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !value.includes('=?')) return null;
  const { runs, suffix } = findWordRuns(value);
  if (runs.length === 0) return null;

  const texts = runs.map(({ byteString, charset }) =>
    byteString === null ? null : decodeCharset(latin1fromString(byteString), charset),
  );
  const description = describeDecodedText(
    runs.map(({ prefix, source }, index) => prefix + (texts[index] ?? source)).join('') + suffix,
  );
  const charsets = [...new Set(runs.map(({ charset }) => charset))].slice(0, MAX_LISTED_CHARSET_COUNT);
  const isOneHeader = !UNFOLDED_LINE_BREAK.test(value) && !/^[[{<]/.test(value);
  return {
    ...description,
    confidence: isOneHeader ? Confidence.certain : Confidence.likely,
    fields: compact([...description.fields, createField('Character set', charsets.join(', '))]),
    notices: texts.includes(null)
      ? [createWarning('A word is damaged or uses an unknown character set, and is left encoded')]
      : [],
  };
}

export const mimeWordDetector: Detector<'mime-word'> = {
  kind: 'mime-word',
  label: 'MIME encoded word',
  detect: detectMimeWord,
};
