import type { LookupRequest } from '@/types/action';
import { getErrorMessage } from './lookupError';
import { describeMissingRdapServer, findRdapUrl } from './rdapServer';
import { parseRequestUrl } from './requestUrl';

/** The host that receives a lookup's first request, or the reason why none can be sent. */
type Destination = { host: string } | { host: null; reason: string };

function findFirstUrl({ action, target, resolverUrl }: LookupRequest): string | null {
  if (action === 'rdap') return findRdapUrl(target);
  return action === 'httpFetch' ? target : resolverUrl;
}

export function findDestination(request: LookupRequest): Destination {
  const url = findFirstUrl(request);
  if (url === null) return { host: null, reason: describeMissingRdapServer(request.target) };
  try {
    return { host: parseRequestUrl(url).host };
  } catch (error) {
    return { host: null, reason: getErrorMessage(error) };
  }
}
