import type { AxiosStatic } from 'axios';
import type { ParsedUrl } from '@/utils/url';
import { createFetchAdapter, type FetchFunction, type HttpResponse } from './fetchAdapter';
import { convertTransportError, LookupError } from './lookupError';

type HttpRequest = { method: 'GET' | 'HEAD'; url: ParsedUrl; accept: string; maxBodyBytes: number };

/** Sends one request and follows no redirect. Rejects with a `LookupError`. */
export type SendRequest = (request: HttpRequest) => Promise<HttpResponse>;

const COMMON_HEADERS = {
  // Keeps the URL and the response out of Android's disk cache. On iOS, modules/disable-url-cache does that.
  'Cache-Control': 'no-cache, no-store',
  // Android removes Content-Encoding and Content-Length from a response that it decompresses.
  'Accept-Encoding': 'identity',
  // The default names the operating system's version on iOS.
  'User-Agent': 'Legible',
};

/** Calls `operation` with a `SendRequest` whose requests share one deadline of `timeoutMilliseconds`. */
export async function runHttpSession<Result>(
  fetchFunction: FetchFunction,
  timeoutMilliseconds: number,
  operation: (sendRequest: SendRequest) => Promise<Result>,
): Promise<Result> {
  const axios = require('axios') as AxiosStatic;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMilliseconds);
  });

  async function sendRequest({ method, url, accept, maxBodyBytes }: HttpRequest): Promise<HttpResponse> {
    const controller = new AbortController();
    const pendingResponse = axios.request<HttpResponse>({
      method,
      url: url.href,
      headers: { ...COMMON_HEADERS, Accept: accept },
      transformResponse: [],
      adapter: createFetchAdapter(fetchFunction, controller.signal, maxBodyBytes),
    });
    // A race, because an aborted read can stay unsettled on iOS. Only the abort stops a native download.
    const response = await Promise.race([deadline, pendingResponse])
      .catch((error: unknown) => Promise.reject(convertTransportError(error, url)))
      .finally(() => controller.abort());
    if (response === null) throw new LookupError(`No response from ${url.host}`);
    return response.data;
  }

  try {
    return await operation(sendRequest);
  } finally {
    clearTimeout(timer);
  }
}
