import { formatCount, truncateText } from '@/utils/format';
import type { HttpResponse } from './fetchAdapter';

/** The response's own reason phrase is absent in HTTP/2 and translated on iOS. */
const REASON_PHRASES: Record<number, string> = {
  200: 'OK',
  201: 'Created',
  202: 'Accepted',
  204: 'No Content',
  206: 'Partial Content',
  301: 'Moved Permanently',
  302: 'Found',
  303: 'See Other',
  304: 'Not Modified',
  307: 'Temporary Redirect',
  308: 'Permanent Redirect',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  406: 'Not Acceptable',
  410: 'Gone',
  415: 'Unsupported Media Type',
  429: 'Too Many Requests',
  451: 'Unavailable For Legal Reasons',
  500: 'Internal Server Error',
  501: 'Not Implemented',
  502: 'Bad Gateway',
  503: 'Service Unavailable',
  504: 'Gateway Timeout',
};

const MAX_RETRY_AFTER_LENGTH = 40;

/** "404 Not Found". */
export function formatStatus(status: number): string {
  return `${status} ${REASON_PHRASES[status] ?? ''}`.trim();
}

export function describeErrorStatus(host: string, { status, headers }: HttpResponse): string {
  const message = `${host} answered ${formatStatus(status)}`;
  const retryAfter = headers.get('retry-after');
  if (!retryAfter) return message;
  return /^\d{1,9}$/.test(retryAfter)
    ? `${message}. Try again in ${formatCount(Number(retryAfter), 'second')}.`
    : `${message}. Try again after ${truncateText(retryAfter, MAX_RETRY_AFTER_LENGTH)}.`;
}
