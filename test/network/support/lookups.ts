import { randomBytes } from 'node:crypto';
import { createNetworkActions } from '@/network/networkActions';
import { createFakeFetch, type Responder } from '@/test/fakes/fetchFunction';

/** Runs one lookup with the real `NetworkActions` over `fetchFunction`. */
export function runLookup(fetchFunction, action, target, options = {}) {
  const { resolverUrl = 'https://resolver.test/dns-query', timeoutMilliseconds } = options;
  const networkActions = createNetworkActions({
    fetchFunction,
    getRandomBytes: randomBytes,
    timeoutMilliseconds,
  });
  return networkActions.runLookup({ action, target, resolverUrl });
}

/** Runs one lookup over a fake transport, and adds the URLs that it requested to the outcome. */
export async function runFakeLookup(action, target, createResponse: Responder, options = {}) {
  const urls: URL[] = [];
  const fetchFunction = createFakeFetch((url, method) => {
    urls.push(url);
    return createResponse(url, method);
  });
  return { ...(await runLookup(fetchFunction, action, target, options)), urls };
}

export function listFields({ report }) {
  return report.fields.map(({ label, value }) => [label, value]);
}
