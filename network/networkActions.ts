import type { LookupOutcome, LookupRequest, NetworkActions } from '@/types/action';
import { checkWildcard, lookUpDns, lookUpReverseDns } from './dnsLookups';
import type { FetchFunction } from './fetchAdapter';
import { lookUpHttp } from './httpLookup';
import { runHttpSession, type SendRequest } from './httpSession';
import { getErrorMessage } from './lookupError';
import { lookUpRdap } from './rdapLookup';
import { createReport, type Findings } from './report';

type NetworkOptions = {
  fetchFunction: FetchFunction;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** The limit for a whole lookup, with all its requests. */
  timeoutMilliseconds?: number;
};

export function createNetworkActions({
  fetchFunction,
  getRandomBytes,
  timeoutMilliseconds = 10_000,
}: NetworkOptions): NetworkActions {
  function dispatchLookup(request: LookupRequest, sendRequest: SendRequest): Promise<Findings> {
    const { action, target, resolverUrl } = request;
    const resolver = { url: resolverUrl, sendRequest };
    switch (action) {
      case 'dns':
        return lookUpDns(resolver, target);
      case 'reverseDns':
        return lookUpReverseDns(resolver, target);
      case 'wildcardCheck':
        return checkWildcard(resolver, target, getRandomBytes);
      case 'rdap':
        return lookUpRdap(sendRequest, target);
      case 'httpFetch':
        return lookUpHttp(sendRequest, target);
    }
  }

  function runLookup(request: LookupRequest): Promise<LookupOutcome> {
    return runHttpSession(fetchFunction, timeoutMilliseconds, async (sendRequest) => {
      const startTime = Date.now();
      const findings = await dispatchLookup(request, sendRequest);
      const report = createReport(findings, Date.now() - startTime);
      return { report, errorMessage: findings.errorMessage ?? null };
    }).catch((error: unknown) => ({ report: null, errorMessage: getErrorMessage(error) }));
  }

  return { runLookup };
}
