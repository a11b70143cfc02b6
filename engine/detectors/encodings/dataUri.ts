import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { decodeBase64, decodeTruncatedBase64 } from '@/engine/shared/base64';
import { type DecodedOutput, describeDecodedBytes, describeDecodedText } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { createImagePreview, readImageHeader } from '@/engine/shared/imageHeader';
import { createError, createWarning } from '@/engine/shared/notices';
import { decodePercentBytes, decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { compact } from '@/utils/compact';
import { decodeCharset } from './charset';
import { TRUNCATION_NOTICE } from './truncation';

/** RFC 2397: `data:[<media type>][;base64],<data>`. */
const DATA_URI_HEADER = /^data:([\w.+-]{1,127}\/[\w.+-]{1,127})?(;[^,\n]{0,512})?,/i;
const CSS_URL = /^url\((["']?)(data:[^]*)\1\)$/i;
const ACTIVE_MEDIA_TYPE = /html|svg|javascript/;
const SCRIPT = /<script|\son[a-z]{3,24}=|javascript:/i;

function describePayload(bytes: Uint8Array, charset: string | undefined): DecodedOutput {
  const text = charset === undefined || /^utf-?8$/i.test(charset) ? null : decodeCharset(bytes, charset);
  return text === null ? describeDecodedBytes(bytes) : describeDecodedText(text);
}

function containsScript(mediaType: string, output: InputValue): boolean {
  return (
    typeof output === 'string' &&
    ACTIVE_MEDIA_TYPE.test(mediaType) &&
    (mediaType.includes('javascript') || SCRIPT.test(output))
  );
}

function detectDataUri(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const uri = CSS_URL.exec(value)?.[2] ?? value;
  const [header, declaredType = 'text/plain', parameters = ''] = DATA_URI_HEADER.exec(uri) ?? [];
  if (header === undefined) return null;

  const mediaType = declaredType.toLowerCase();
  const charset = /; ?charset="?([\w.:-]+)/i.exec(parameters)?.[1];
  const isBase64 = /; ?base64$/i.test(parameters);
  const payload = uri.slice(header.length);
  const completeBytes = isBase64 ? decodeBase64(decodePercentEncoding(payload)) : decodePercentBytes(payload);
  const bytes = completeBytes ?? decodeTruncatedBase64(payload);
  const headerFields = compact([createField('Media type', mediaType), createField('Character set', charset)]);
  if (!bytes) {
    return {
      confidence: Confidence.likely,
      verdict: createError('Invalid Base64'),
      headline: mediaType,
      fields: headerFields,
    };
  }

  const { output, fields, ...description } = describePayload(bytes, charset);
  return {
    ...description,
    confidence: completeBytes ? Confidence.certain : Confidence.likely,
    details: [mediaType],
    fields: [...headerFields, ...fields],
    preview: createImagePreview(readImageHeader(bytes), bytes),
    notices: compact([
      !completeBytes && TRUNCATION_NOTICE,
      containsScript(mediaType, output) && createWarning('Contains a script that a browser would run'),
    ]),
  };
}

export const dataUriDetector: Detector<'data-uri'> = {
  kind: 'data-uri',
  label: 'Data URI',
  supersedes: ['url'],
  detect: detectDataUri,
};
