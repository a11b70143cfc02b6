import type { AxiosAdapter } from 'axios';

type BodyReader = { read(): Promise<{ done: boolean; value?: Uint8Array }> };

type FetchOptions = {
  method: string;
  headers: Record<string, string>;
  redirect: 'manual';
  credentials: 'omit';
  signal: AbortSignal;
};

/** The part of expo/fetch that the app uses. */
export type FetchFunction = (
  url: string,
  options: FetchOptions,
) => Promise<{
  status: number;
  headers: { forEach(callback: (value: string, name: string) => void): void };
  readonly body: { getReader(): BodyReader } | null;
}>;

export type HttpResponse = {
  status: number;
  /** By lower-case name. */
  headers: Map<string, string>;
  body: Uint8Array;
  isTruncated: boolean;
};

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export function getRedirectLocation({
  status,
  headers,
}: Pick<HttpResponse, 'status' | 'headers'>): string | null {
  return REDIRECT_STATUSES.includes(status) ? (headers.get('location') ?? null) : null;
}

/** Reads from the stream, because expo/fetch's `text()` has no limit and hides a failure in mid-body. */
async function readBody(
  reader: BodyReader,
  maxByteCount: number,
): Promise<Pick<HttpResponse, 'body' | 'isTruncated'>> {
  const buffer = new Uint8Array(maxByteCount);
  let byteCount = 0;
  for (;;) {
    const { value: chunk } = await reader.read();
    if (chunk === undefined) return { body: buffer.subarray(0, byteCount), isTruncated: false };
    buffer.set(chunk.subarray(0, maxByteCount - byteCount), byteCount);
    byteCount += chunk.length;
    if (byteCount > maxByteCount) return { body: buffer, isTruncated: true };
  }
}

/**
 * An axios adapter whose `data` is an `HttpResponse`. On a phone, axios's own adapters follow redirects and
 * send cookies whatever their options say, and cannot stop reading at `maxBodyBytes`.
 */
export function createFetchAdapter(
  fetchFunction: FetchFunction,
  signal: AbortSignal,
  maxBodyBytes: number,
): AxiosAdapter {
  return async (config) => {
    const { url = '', method = 'get' } = config;
    const response = await fetchFunction(url, {
      method: method.toUpperCase(),
      headers: { ...(config.headers.toJSON(true) as Record<string, string>) },
      redirect: 'manual',
      credentials: 'omit',
      signal,
    });

    const { status } = response;
    const headers = new Map<string, string>();
    response.headers.forEach((value, name) => {
      const earlierValue = headers.get(name);
      headers.set(name, earlierValue === undefined ? value : `${earlierValue}, ${value}`);
    });

    const needsBody = method !== 'head' && getRedirectLocation({ status, headers }) === null;
    const reader = needsBody ? response.body?.getReader() : undefined;
    const content = reader
      ? await readBody(reader, maxBodyBytes)
      : { body: new Uint8Array(), isTruncated: false };
    const data: HttpResponse = { status, headers, ...content };
    return { data, status, statusText: '', headers: {}, config };
  };
}
