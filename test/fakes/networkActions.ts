import { createNetworkActions } from '@/network/networkActions';
import type { LookupRequest, NetworkActions } from '@/types/action';
import { createFakeFetch, type Responder } from './fetchFunction';
import { createSampleResponse } from './sampleResponses';

type FakeNetworkActions = NetworkActions & { requests: LookupRequest[]; createResponse: Responder };

/** `NetworkActions` that never reaches a network. It records its `requests`, and `createResponse` answers them. */
export function createFakeNetworkActions(
  createResponse: Responder = createSampleResponse,
): FakeNetworkActions {
  const { runLookup } = createNetworkActions({
    fetchFunction: createFakeFetch((url, method) => fake.createResponse(url, method)),
    getRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => Math.random() * 256),
  });
  const fake: FakeNetworkActions = {
    requests: [],
    createResponse,
    runLookup(request) {
      fake.requests.push(request);
      return runLookup(request);
    },
  };
  return fake;
}
