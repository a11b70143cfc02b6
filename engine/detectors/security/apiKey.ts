import { fromBase32 } from '@exodus/bytes/base32.js';
import { toBigInt } from '@exodus/bytes/bigint.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { calculateEntropy } from '@/engine/shared/entropy';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { maskMiddle } from '@/utils/secrets';
import type { ApiKeyFormat } from './apiKeyFormats';

/** Only a Telegram token starts with digits: the bot's ID. */
const KEY_PATTERN = /^(?:[A-Za-z]|\d{8,10}:)[\w+/=.~-]{19,2047}$/;
const AWS_KEY_ID_LENGTH = 20;
const VISIBLE_SUFFIX_LENGTH = 4;

const MIN_ENTROPY = 3.5;
/** About one real AWS key ID in ten is below `MIN_ENTROPY`. This limit still rejects placeholders. */
const MIN_AWS_KEY_ID_ENTROPY = 2.5;

const SECRET_NOTICE = createWarning('This is a secret. Revoke it if it has been shared.');

function findFormat(key: string): ApiKeyFormat | undefined {
  const { API_KEY_FORMATS } = require('./apiKeyFormats') as typeof import('./apiKeyFormats');
  return API_KEY_FORMATS.find(
    ({ prefix, bodyPattern }) => key.startsWith(prefix) && bodyPattern.test(key.slice(prefix.length)),
  );
}

/**
 * In a key ID issued since March 2019, the Base32 text after the prefix starts with a set bit and the 40-bit
 * account ID. Older IDs, whose first bit is clear, do not contain it.
 */
function decodeAwsAccountId(keyId: string): string | null {
  const body = keyId.slice(4);
  if (!/^[Q-Z2-7][A-Z2-7]{15}$/.test(body)) return null;
  const accountId = BigInt.asUintN(40, toBigInt(fromBase32(body)) >> 39n);
  return accountId < 10n ** 12n ? accountId.toString().padStart(12, '0') : null;
}

function detectApiKey(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !KEY_PATTERN.test(value)) return null;
  const format = findFormat(value);
  if (!format) return null;

  const { provider, keyType, prefix, isPublic } = format;
  const isAwsKeyId = provider === 'AWS' && value.length === AWS_KEY_ID_LENGTH;
  const entropy = calculateEntropy(value);
  if (entropy < (isAwsKeyId ? MIN_AWS_KEY_ID_ENTROPY : MIN_ENTROPY)) return null;

  return {
    confidence: Confidence.certain,
    headline: maskMiddle(value, prefix.length, VISIBLE_SUFFIX_LENGTH),
    details: [`${provider} ${keyType}`],
    notices: isPublic ? [] : [SECRET_NOTICE],
    fields: compact([
      createField('Provider', provider),
      createField('Key type', keyType),
      createField('Key', value, { isSecret: true }),
      isAwsKeyId && createField('AWS account ID', decodeAwsAccountId(value)),
      isPublic && createField('Visibility', 'Not a secret on its own'),
      createField('Prefix', prefix),
      createField('Length', formatCount(value.length, 'character')),
      createField('Entropy', `${entropy.toFixed(2)} bits per character`),
    ]),
  };
}

export const apiKeyDetector: Detector<'api-key'> = {
  kind: 'api-key',
  label: 'API key',
  supersedes: ['base64', 'base32', 'base58', 'domain'],
  detect: detectApiKey,
};
