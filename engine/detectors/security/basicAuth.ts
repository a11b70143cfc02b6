import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { createField, createInspectableField, createSecretField } from '@/engine/shared/fields';
import { decodeReadableText, hasControlCharacter } from '@/engine/shared/readableText';
import { compact } from '@/utils/compact';

const BASIC_AUTH_PATTERN = /^(?:(?:proxy-)?authorization: ?)?basic {1,4}([\w+/-]{3,8192}={0,2})$/i;
const WORD_PATTERN = /^[A-Z]?[a-z]+$/;

/** APIs that take a key as the user name ask for no password, or for one of these. */
const DUMMY_PASSWORD = /^(?:x|x-oauth-basic|api_token)?$/i;

/** RFC 7617 leaves the character set open. Python's requests and older browsers send Latin-1. */
function decodeCredentials(token: string): string | null {
  const bytes = decodeBase64(token);
  const text = bytes && (decodeReadableText(bytes)?.text ?? latin1toString(bytes));
  return text === null || hasControlCharacter(text) ? null : text;
}

function detectBasicAuth(value: InputValue): Detection | null {
  const token = typeof value === 'string' ? BASIC_AUTH_PATTERN.exec(value)?.[1] : undefined;
  // A word after "Basic" can decode to Latin-1 by chance.
  if (token === undefined || WORD_PATTERN.test(token)) return null;
  const credentials = decodeCredentials(token);
  if (!credentials?.includes(':')) return null;

  // RFC 7617: the first colon separates the two, so only the password can contain one.
  const user = credentials.slice(0, credentials.indexOf(':'));
  const password = credentials.slice(user.length + 1);
  const isUserSecret = DUMMY_PASSWORD.test(password);
  return {
    confidence: Confidence.certain,
    headline: user || 'No user name',
    details: [isUserSecret ? 'Key as user name' : 'User name and password'],
    fields: compact([
      createInspectableField('User', user, { isSecret: isUserSecret }),
      isUserSecret ? createField('Password', password) : createSecretField('Password', password),
    ]),
    nestedValues: [
      {
        role: 'member',
        origin: isUserSecret ? 'user' : 'password',
        value: isUserSecret ? user : password,
        isSecret: true,
      },
    ],
    secrets: [token],
  };
}

export const basicAuthDetector: Detector<'basic-auth'> = {
  kind: 'basic-auth',
  label: 'Basic authentication',
  supersedes: ['http-message', 'key-value', 'yaml'],
  detect: detectBasicAuth,
};
