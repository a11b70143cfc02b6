import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { decodeBase64 } from '@/engine/shared/base64';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';

const V3_START = '/v3/__';
const V3_END = '__;';

/** In version 3, `**A` stands for 2 replaced bytes, `**B` for 3, and so on through the Base64url alphabet. */
const RUN_LENGTH_SYMBOLS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const MIN_RUN_LENGTH = 2;

/** Version 2 percent-encodes the destination, and then writes `-` for `%` and `_` for `/`. */
export function decodeProofpointV2(encodedUrl: string): string {
  return decodePercentEncoding(encodedUrl.replaceAll('-', '%').replaceAll('_', '/'));
}

/** Replaces each `*` token in `template` with the next characters of `replacements`. */
function restoreCharacters(template: string, replacements: string): string {
  const characters = [...replacements];
  let index = 0;
  let remainingByteCount = 0;
  return template.replace(/\*(?:\*([\w-]))?/g, (token, runSymbol: string | undefined) => {
    if (index >= characters.length) return token;
    if (runSymbol === undefined) return characters[index++] ?? token;
    // A run can end inside a multi-byte character, which then counts towards the next run.
    remainingByteCount += RUN_LENGTH_SYMBOLS.indexOf(runSymbol) + MIN_RUN_LENGTH;
    let run = '';
    while (remainingByteCount > 0 && index < characters.length) {
      const character = characters[index++] ?? '';
      run += character;
      remainingByteCount -= utf8fromStringLoose(character).length;
    }
    return run;
  });
}

/** Version 3 is `/v3/__<URL with * tokens>__;<Base64url of the replaced characters>!!<signature>$`. */
export function decodeProofpointV3(wrapperUrl: string): string | null {
  const start = wrapperUrl.indexOf(V3_START);
  if (start === -1) return null;
  const end = wrapperUrl.includes(V3_END) ? wrapperUrl.lastIndexOf(V3_END) : wrapperUrl.length;
  const [encodedReplacements = ''] = wrapperUrl.slice(end + V3_END.length).split('!', 1);
  const replacementBytes = decodeBase64(encodedReplacements) ?? new Uint8Array();
  // Some mail clients collapse the two slashes after the inner scheme.
  const template = wrapperUrl.slice(start + V3_START.length, end).replace(/^(https?:\/)(?!\/)/i, '$1/');
  return restoreCharacters(template, utf8toStringLoose(replacementBytes));
}
