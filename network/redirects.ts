import type { ParsedUrl } from '@/utils/url';
import { getRedirectLocation, type HttpResponse } from './fetchAdapter';
import { LookupError } from './lookupError';
import { isLocalUrl, isPublicUrl, parseRequestUrl } from './requestUrl';

export type Hop = { url: ParsedUrl; response: HttpResponse };

const MAX_REDIRECT_COUNT = 5;

/** Requests `firstUrl` and each URL that it redirects to, and returns the last hop. */
export async function followRedirects<RequestedHop extends Hop>(
  firstUrl: ParsedUrl,
  requestUrl: (url: ParsedUrl) => Promise<RequestedHop>,
): Promise<RequestedHop> {
  const visitedUrls = new Set<string>();
  let url = firstUrl;
  for (;;) {
    visitedUrls.add(url.href);
    const hop = await requestUrl(url);
    const location = getRedirectLocation(hop.response);
    if (location === null) return hop;

    const nextUrl = parseRequestUrl(location, url);
    if (!isLocalUrl(url) && !isPublicUrl(nextUrl) && nextUrl.hostname !== url.hostname) {
      throw new LookupError(`Stopped: ${url.host} redirects to the private address ${nextUrl.host}`);
    }
    if (visitedUrls.has(nextUrl.href)) throw new LookupError(`Stopped: ${url.host} redirects in a loop`);
    if (visitedUrls.size > MAX_REDIRECT_COUNT) {
      throw new LookupError(`Stopped after ${MAX_REDIRECT_COUNT} redirects`);
    }
    url = nextUrl;
  }
}
