import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { isSecretEntry } from '@/engine/shared/members/members';
import { describeNamedValues, type NamedValue } from '@/engine/shared/members/namedValues';
import { createWarning } from '@/engine/shared/notices';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { parseConnectionKeywords } from './connectionKeywords';
import { parseConnectionUrl } from './connectionUrl';
import { createHostValue } from './host';

const MAX_LENGTH = 4096;
const MAX_ENDPOINT_COUNT = 20;

const STANDARD_NAMES: [keyword: RegExp, label: string][] = [
  [/^(?:database(?:name)?|dbname|initial catalog)$/i, 'Database'],
  [/^(?:user(?: ?id| ?name)?|uid)$/i, 'User'],
  [/^(?:password|pwd)$/i, 'Password'],
  [/^port$/i, 'Port'],
  [/^accountname$/i, 'Account'],
];
const UNENCRYPTED_OPTION = /^(?:ssl[ -]?mode=disabled?|(?:ssl|tls|usessl|encrypt)=(?:false|no))$/i;
const UNVERIFIED_OPTION =
  /^(?:trustservercertificate|tlsinsecure|tlsallowinvalidcertificates)=(?:true|yes)$/i;

function normalizeOption(option: NamedValue): NamedValue {
  const name = STANDARD_NAMES.find(([keyword]) => keyword.test(option.name))?.[1] ?? option.name;
  return { ...option, name, isSecret: isSecretEntry(name, option.value) || name === 'SharedAccessSignature' };
}

function createSecurityNotices(options: NamedValue[]): Notice[] {
  const assignments = options.map(({ name, value }) => `${name}=${value}`);
  return compact([
    assignments.some((text) => UNENCRYPTED_OPTION.test(text)) && createWarning('Encryption is turned off'),
    assignments.some((text) => UNVERIFIED_OPTION.test(text)) &&
      createWarning('The server’s certificate is not checked'),
  ]);
}

function detectConnectionString(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || value.includes('\n')) return null;
  const connection = parseConnectionUrl(value) ?? parseConnectionKeywords(value);
  if (!connection) return null;

  const endpoints = connection.endpoints.slice(0, MAX_ENDPOINT_COUNT);
  const options = connection.options.map(normalizeOption);
  const optionParts = describeNamedValues(options, 'options');
  const subject = options.find(({ name }) => name === 'Database' || name === 'Account')?.value;
  // A final semicolon belongs to the keyword syntax, but not to a URL.
  const hasTrailingPunctuation = /[,.]$/.test(value) || value.indexOf(';') === value.length - 1;
  return {
    confidence: hasTrailingPunctuation ? Confidence.likely : Confidence.certain,
    headline: connection.engine,
    details: compact([subject || null, endpoints[0]?.host]),
    fields: compact([
      createField('Engine', connection.engine),
      ...endpoints.flatMap(({ host, port }) => [
        createInspectableField('Host', host),
        createField('Port', port),
      ]),
      ...optionParts.fields,
    ]),
    notices: [...createSecurityNotices(options), ...optionParts.notices],
    nestedValues: [
      ...endpoints.map(({ host }) => createHostValue('member', host)),
      ...optionParts.nestedValues,
    ],
    secrets: optionParts.secrets,
  };
}

export const connectionStringDetector: Detector<'connection-string'> = {
  kind: 'connection-string',
  label: 'Connection string',
  supersedes: ['url', 'key-value', 'cookie', 'query-string'],
  detect: detectConnectionString,
};
