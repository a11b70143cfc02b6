import { createField, createInspectableField } from '@/engine/shared/fields';
import { decodeReadableText, removePartialCharacter } from '@/engine/shared/readableText';
import type { ReportField } from '@/types/action';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { type ParsedUrl, parseUrl } from '@/utils/url';
import { getRedirectLocation, type HttpResponse } from './fetchAdapter';
import type { SendRequest } from './httpSession';
import { getErrorMessage, LookupError } from './lookupError';
import { followRedirects, type Hop } from './redirects';
import type { Findings } from './report';
import { parseRequestUrl } from './requestUrl';
import { describeErrorStatus, formatStatus } from './statusText';

type RecordedHop = Hop & { method: 'HEAD' | 'GET' };

const MAX_BODY_BYTES = 64 * 1024;

/** Servers refuse HEAD with many error statuses, or by closing the connection. A 429 asks for no more requests. */
async function requestHeadThenGet(sendRequest: SendRequest, url: ParsedUrl): Promise<RecordedHop> {
  const request = { url, accept: '*/*', maxBodyBytes: MAX_BODY_BYTES };
  try {
    const response = await sendRequest({ ...request, method: 'HEAD' });
    if (response.status < 400 || response.status === 429) return { url, response, method: 'HEAD' };
  } catch (error) {
    if (!(error instanceof LookupError) || error.kind !== 'connection') throw error;
  }
  return { url, response: await sendRequest({ ...request, method: 'GET' }), method: 'GET' };
}

/** Each redirect with its target, including a last one that was not followed. */
function createRedirectFields(hops: Hop[]): ReportField[] {
  return hops.flatMap(({ url, response }, index) => {
    const location = getRedirectLocation(response);
    if (location === null) return [];
    const label = `Redirect ${index + 1} · ${formatStatus(response.status)}`;
    return [{ label, value: parseUrl(location, url.href)?.href ?? location, inspectable: true }];
  });
}

function createHeaderFields({ headers }: HttpResponse): ReportField[] {
  const { splitCookiesString } = require('set-cookie-parser') as typeof import('set-cookie-parser');
  return [...headers].flatMap(([name, joinedValue]) => {
    const values = name === 'set-cookie' ? splitCookiesString(joinedValue) : [joinedValue];
    return values.map((value) => ({ label: name, value, inspectable: value !== '' }));
  });
}

function createBodyField({ body, isTruncated }: HttpResponse): ReportField | null {
  if (body.length === 0) return null;
  const label = isTruncated ? `Body · first ${MAX_BODY_BYTES / 1024} KB` : 'Body';
  const text = decodeReadableText(isTruncated ? removePartialCharacter(body) : body)?.text;
  return (
    createInspectableField(label, text) ?? createField(label, `${formatCount(body.length, 'byte')}, not text`)
  );
}

function describeResponse({ url, response, method }: RecordedHop, hops: Hop[]): Findings {
  const isEncrypted = url.protocol === 'https:';
  const isDowngraded = !isEncrypted && hops.some((hop) => hop.url.protocol === 'https:');
  const isError = response.status >= 400;
  return {
    headline: isError ? null : formatStatus(response.status),
    errorMessage: isError ? describeErrorStatus(url.host, response) : undefined,
    detail: `${method} ${url.host} · ${hops.length > 1 ? formatCount(hops.length - 1, 'redirect') : 'no redirects'}`,
    notices: isDowngraded
      ? [{ severity: 'warning', message: 'Redirects from https to unencrypted http' }]
      : [],
    fields: compact([
      ...createRedirectFields(hops),
      createField('TLS', isEncrypted ? 'Certificate accepted by this device' : 'None: http is not encrypted'),
      ...createHeaderFields(response),
      createBodyField(response),
    ]),
  };
}

/** Requests `target` and describes the response. A failure keeps the redirects that came before it. */
export async function lookUpHttp(sendRequest: SendRequest, target: string): Promise<Findings> {
  const hops: Hop[] = [];
  try {
    const lastHop = await followRedirects(parseRequestUrl(target), async (url) => {
      const hop = await requestHeadThenGet(sendRequest, url);
      hops.push(hop);
      return hop;
    });
    return describeResponse(lastHop, hops);
  } catch (error) {
    const isRejected = error instanceof LookupError && error.kind === 'certificate';
    const tlsField = isRejected && createField('TLS', 'Certificate rejected by this device');
    return {
      errorMessage: getErrorMessage(error),
      fields: compact([...createRedirectFields(hops), tlsField]),
    };
  }
}
