import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createMember } from '@/engine/shared/members/members';
import { describeNamedValues, type NamedValue } from '@/engine/shared/members/namedValues';
import { createWarning } from '@/engine/shared/notices';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { type CurlArguments, type CurlOption, parseCurlArguments } from './curlArguments';
import { describeHeaders, parseHeader } from './httpHeaders';
import { INLINE_ENCODING_KINDS } from './supersededKinds';

const COMMAND_START = /^(?:[$%>#] )?(?:sudo )?(?:\/usr\/bin\/)?curl(?:\.exe)?(?=\s)/;
const URL_START = /^(?:[a-z]+:\/\/|\$|\{\{|localhost\b|[\w-]+(?:\.\w|:\d))/i;
const PIPE_TO_SHELL = /^\| ?(?:sudo (?:-\w+ )?)?(?:\/bin\/)?(?:ba|z|da)?sh\b/;
const BODY_OPTION = /^(?:data|json$)/;
const HEADER_PREFIXES = new Map([
  ['header', ''],
  ['user-agent', 'User-Agent: '],
  ['referer', 'Referer: '],
  ['cookie', 'Cookie: '],
  ['oauth2-bearer', 'Authorization: Bearer '],
]);

/** Longer commands are left to the embedded-values detector, because shell splitting is slow. */
const MAX_COMMAND_LENGTH = 128 * 1024;

function getValues(options: CurlOption[], namePattern: RegExp): string[] {
  return options.filter(({ name }) => namePattern.test(name)).map(({ value }) => value);
}

function getMethod(options: CurlOption[]): string {
  const explicitMethod = getValues(options, /^request$/).at(-1);
  if (explicitMethod) return explicitMethod;
  const names = options.map(({ name }) => name);
  if (names.includes('head')) return 'HEAD';
  if (names.includes('upload-file')) return 'PUT';
  const hasBody = names.some((name) => BODY_OPTION.test(name) || name.startsWith('form'));
  return hasBody && !names.includes('get') ? 'POST' : 'GET';
}

function getHeaders(options: CurlOption[]): NamedValue[] {
  return compact(
    options.map(
      ({ name, value }) => HEADER_PREFIXES.has(name) && parseHeader(HEADER_PREFIXES.get(name) + value),
    ),
  );
}

/** Credentials, form parts and the proxy. */
function getOtherEntries({ name, value }: CurlOption): NamedValue[] {
  if (name === 'proxy') return [{ name: 'Proxy', value }];
  if (name.startsWith('form')) {
    const [partName = ''] = value.split('=', 1);
    return [{ name: partName, value: value.slice(partName.length + 1) }];
  }
  if (name !== 'user' && name !== 'proxy-user') return [];
  const [user = ''] = value.split(':', 1);
  const [userLabel, passwordLabel] =
    name === 'user' ? ['User', 'Password'] : ['Proxy user', 'Proxy password'];
  return [
    { name: userLabel, value: user },
    { name: passwordLabel, value: value.slice(user.length + 1) },
  ].filter((entry) => entry.value !== '');
}

/** `url` may hold shell variables, which a URL parser rejects. The host follows any credentials. */
function getHost(url: string): string {
  const [authority = ''] = url.replace(/^\w+:\/\//, '').split(/[/?#]/, 1);
  return authority.slice(authority.lastIndexOf('@') + 1);
}

function createCommandNotices({ options, followingWords, isTruncated }: CurlArguments): Notice[] {
  return compact([
    isTruncated && createWarning('Cut short: a closing quote is missing'),
    options.some(({ name }) => name === 'insecure') &&
      createWarning('Does not check the server’s certificate'),
    PIPE_TO_SHELL.test(followingWords.join(' ')) && createWarning('Runs the download as a shell script'),
  ]);
}

function detectCurlCommand(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_COMMAND_LENGTH || !COMMAND_START.test(value))
    return null;
  const curlArguments = parseCurlArguments(value.replace(COMMAND_START, ''));
  const { options, followingWords } = curlArguments;
  const positionalWords = getValues(options, /^url$/);
  const urls = positionalWords.filter((word) => URL_START.test(word));
  const [url] = urls;
  // In "curl is failing for example.com", most words are neither options nor URLs.
  if (url === undefined || positionalWords.length > options.length / 2 + urls.length) return null;

  const method = getMethod(options);
  const headers = getHeaders(options);
  const headerParts = describeHeaders(headers);
  const otherParts = describeNamedValues(options.flatMap(getOtherEntries), 'form parts');
  const body = getValues(options, BODY_OPTION).join('&');
  const followingText = followingWords.join(' ');
  return {
    confidence: Confidence.certain,
    headline: `${method} ${getHost(url)}`,
    details: headers.length > 0 ? [formatCount(headers.length, 'header')] : [],
    fields: compact([
      createField('Method', method),
      createInspectableField('URL', url),
      ...headerParts.fields,
      ...otherParts.fields,
      createInspectableField('Body', body),
      createInspectableField('Followed by', followingText),
    ]),
    notices: [...createCommandNotices(curlArguments), ...headerParts.notices, ...otherParts.notices],
    nestedValues: [
      ...urls.map((member) => createMember('URL', member)),
      ...headerParts.nestedValues,
      ...otherParts.nestedValues,
      createMember('body', body),
      createMember('followed by', followingText),
    ],
  };
}

export const curlCommandDetector: Detector<'curl-command'> = {
  kind: 'curl-command',
  label: 'curl command',
  supersedes: INLINE_ENCODING_KINDS,
  detect: detectCurlCommand,
};
