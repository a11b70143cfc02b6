import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createMember, isSecretName } from '@/engine/shared/members/members';
import type { NamedValue } from '@/engine/shared/members/namedValues';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { describeHeaders, parseHeader } from './httpHeaders';
import { INLINE_ENCODING_KINDS } from './supersededKinds';

type MessageContent = { headers: NamedValue[]; body: string };
type StartLine = Pick<Detection, 'headline' | 'fields'> & { target?: string; hasVersion: boolean };

const MESSAGE_START =
  /^(?:(?:[<>] )?(?:HTTP\/\d|[A-Z]{3,10} [^\s]|:?[\w-]{2,60}: )|\* {1,3}(?:Trying|Host|Connected) )/;
/** Documentation and `.http` files omit the version, but have headers on the next line. */
const REQUEST_LINE = /^([A-Z]{3,10}) (\S+)(?: (HTTP\/\d(?:\.\d)?))?$/;
const STATUS_LINE = /^(HTTP\/\d(?:\.\d)?) (\d{3})(?: (.*))?$/;
const TYPICAL_HEADER_NAME =
  /^(?::(?:method|status|authority)|content-(?:type|length|security-policy)|accept(?:-\w+)?|user-agent|cache-control|(?:set-)?cookie|authorization|referer|etag|strict-transport-security|access-control-.+|x-.+)$/i;
const EMAIL_HEADER_NAME = /^(?:received|mime-version|message-id|subject)$/i;
const MAX_HEADER_COUNT = 500;

/** Keeps the request and response lines of `curl -v` output, and drops its remarks on the connection. */
function removeVerboseMarks(text: string): string {
  if (!/^[<>*] /.test(text)) return text;
  return text
    .replace(/^(?:\* |[{}] \[\d).*\n?/gm, '')
    .replace(/^[<>](?: |$)/gm, '')
    .trim();
}

function parseStartLine(line: string): StartLine | null {
  const [, method, target, requestVersion] = REQUEST_LINE.exec(line) ?? [];
  if (target !== undefined) {
    return {
      headline: `${method} ${target.split('?', 1)[0]}`,
      target,
      hasVersion: requestVersion !== undefined,
      fields: compact([
        createField('Method', method),
        createInspectableField('Target', target),
        createField('Version', requestVersion),
      ]),
    };
  }
  const [, version, code, reason = ''] = STATUS_LINE.exec(line) ?? [];
  if (code === undefined) return null;
  const status = `${code} ${reason}`.trim();
  return {
    headline: status,
    hasVersion: true,
    fields: compact([createField('Status', status), createField('Version', version)]),
  };
}

/** Reads headers up to the first line that is not one. A line that starts with white space continues a header. */
function parseContent(text: string): MessageContent {
  const headers: NamedValue[] = [];
  let offset = 0;
  for (const line of text.split('\n', MAX_HEADER_COUNT)) {
    const previousHeader = headers.at(-1);
    const header = parseHeader(line);
    if (header) headers.push(header);
    else if (previousHeader?.value && /^[ \t]+\S/.test(line)) previousHeader.value += ` ${line.trim()}`;
    else break;
    offset += line.length + 1;
  }
  return { headers, body: text.slice(offset).trim() };
}

function isTypicalHeader({ name }: NamedValue): boolean {
  return TYPICAL_HEADER_NAME.test(name);
}

/** Without a start line, `Name: value` lines may also be YAML, an email or a note. */
function isHeaderList({ headers, body }: MessageContent): boolean {
  if (body !== '' || headers.some(({ name }) => EMAIL_HEADER_NAME.test(name))) return false;
  return headers.some(
    (header) => isTypicalHeader(header) && (headers.length > 1 || isSecretName(header.name)),
  );
}

function findHeaderValue(headers: NamedValue[], lowerCaseName: string): string | undefined {
  return headers.find(({ name }) => name.toLowerCase() === lowerCaseName)?.value;
}

function detectHttpMessage(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !MESSAGE_START.test(value)) return null;
  const text = removeVerboseMarks(value);
  const [firstLine = ''] = text.split('\n', 1);
  const startLine = parseStartLine(firstLine.trimEnd());
  const content = parseContent(startLine ? text.slice(firstLine.length + 1) : text);
  const isMessage = startLine
    ? startLine.hasVersion || content.headers.some(isTypicalHeader)
    : isHeaderList(content);
  if (!isMessage) return null;

  const { headers, body } = content;
  const { fields, nestedValues, ...parts } = describeHeaders(headers);
  // `curl -v` and `curl -IL` print one message after another.
  const bodyLabel = body.startsWith('HTTP/') ? 'Next message' : 'Body';
  const subject = findHeaderValue(headers, startLine?.target ? 'host' : 'content-type');
  return {
    ...parts,
    confidence: startLine ? Confidence.certain : Confidence.likely,
    headline: startLine?.headline ?? formatCount(headers.length, 'header'),
    details: subject?.split(';', 1) ?? [],
    fields: compact([...(startLine?.fields ?? []), ...fields, createInspectableField(bodyLabel, body)]),
    nestedValues: [
      createMember('target', startLine?.target ?? ''),
      ...nestedValues,
      createMember(bodyLabel.toLowerCase(), body),
    ],
  };
}

export const httpMessageDetector: Detector<'http-message'> = {
  kind: 'http-message',
  label: 'HTTP message',
  supersedes: ['yaml', ...INLINE_ENCODING_KINDS],
  detect: detectHttpMessage,
};
