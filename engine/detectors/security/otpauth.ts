import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField, createSecretField } from '@/engine/shared/fields';
import { parseQueryParameters, type QueryParameter } from '@/engine/shared/members/queryParameters';
import { createError, createWarning } from '@/engine/shared/notices';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import type { Description } from './description';

/** The Key URI format of Google Authenticator, and the export of its accounts. */
const OTPAUTH_PATTERN = /^otpauth(?:-migration)?:\/\/(totp|hotp|offline)(?:\/([^?\n]*))?(?:\?(.*))?$/i;
/** More than a QR code can hold. */
const MAX_URI_LENGTH = 8192;
const BASE32_PATTERN = /^[A-Z2-7 ]+=*$/i;
const BITS_PER_BASE32_CHARACTER = 5;

const SECRET_NOTICE = createWarning('This is a secret. Anyone who has it can generate your codes.');

function checkSecret(secret: string): Notice {
  if (secret === '') return createError('The secret is missing');
  return BASE32_PATTERN.test(secret) ? SECRET_NOTICE : createError('The secret is not valid Base32');
}

function formatSecretSize(secret: string): string | null {
  if (!BASE32_PATTERN.test(secret)) return null;
  const byteCount = Math.floor((secret.replace(/[ =]/g, '').length * BITS_PER_BASE32_CHARACTER) / 8);
  return `${byteCount * 8} bits`;
}

function describeAccount(type: string, label: string, parameters: QueryParameter[]): Description {
  const values = new Map(parameters.map(({ name, value }) => [name.toLowerCase(), value]));
  const separatorIndex = label.indexOf(':');
  const labelIssuer = label.slice(0, Math.max(separatorIndex, 0));
  const account = label.slice(separatorIndex + 1).trim();
  const issuer = values.get('issuer') || labelIssuer;
  const secret = values.get('secret') ?? '';
  const isTimeBased = type === 'totp';
  return {
    headline: issuer || account || 'Unnamed account',
    details: [issuer && account ? account : type.toUpperCase()],
    notices: [checkSecret(secret)],
    fields: compact([
      createField('Issuer', issuer),
      labelIssuer !== issuer && createField('Issuer in the label', labelIssuer),
      createInspectableField('Account', account),
      createSecretField('Secret', secret),
      createField('Secret size', formatSecretSize(secret)),
      createField('Type', isTimeBased ? 'Time-based (TOTP)' : 'Counter-based (HOTP)'),
      createField('Algorithm', values.get('algorithm')?.toUpperCase() ?? 'SHA1'),
      createField('Digits', values.get('digits') ?? 6),
      isTimeBased
        ? createField('Period', `${values.get('period') ?? 30} seconds`)
        : createField('Counter', values.get('counter')),
    ]),
  };
}

function describeExport(parameters: QueryParameter[]): Description {
  return {
    headline: 'Google Authenticator export',
    notices: [SECRET_NOTICE],
    fields: compact([createSecretField('Accounts', parameters.find(({ name }) => name === 'data')?.value)]),
  };
}

function detectOtpauth(value: InputValue): Detection | null {
  const match =
    typeof value === 'string' && value.length <= MAX_URI_LENGTH ? OTPAUTH_PATTERN.exec(value) : null;
  if (!match) return null;
  const [uri, rawType = '', label = '', query = ''] = match;
  const type = rawType.toLowerCase();
  const parameters = parseQueryParameters(query);
  return {
    confidence: /[,;.]$/.test(uri) ? Confidence.likely : Confidence.certain,
    ...(type === 'offline'
      ? describeExport(parameters)
      : describeAccount(type, decodePercentEncoding(label), parameters)),
    secrets: parameters.filter(({ name }) => /^(?:secret|data)$/i.test(name)).map(({ rawValue }) => rawValue),
  };
}

export const otpauthDetector: Detector<'otpauth'> = {
  kind: 'otpauth',
  label: 'Two-factor setup',
  supersedes: ['url', 'url-encoding', 'query-string', 'connection-string'],
  detect: detectOtpauth,
};
