import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { FetchFunction } from '@/network/fetchAdapter';

export type FakeResponse = { status?: number; headers?: Record<string, string>; body?: string | object };

export type Responder = (url: URL, method: string) => FakeResponse | Promise<FakeResponse>;

/** A transport that opens no socket: `createResponse` answers every request. An object body is sent as JSON. */
export function createFakeFetch(createResponse: Responder): FetchFunction {
  return async (url, { method }) => {
    const { status = 200, headers = {}, body = '' } = await createResponse(new URL(url), method);
    const chunks = [utf8fromString(typeof body === 'string' ? body : JSON.stringify(body))];
    const reader = { read: async () => ({ done: chunks.length === 0, value: chunks.shift() }) };
    return { status, headers: new Map(Object.entries(headers)), body: { getReader: () => reader } };
  };
}
