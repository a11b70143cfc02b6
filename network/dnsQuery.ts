import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import type { HttpResponse } from './fetchAdapter';
import type { SendRequest } from './httpSession';
import { parseJsonResponse } from './jsonResponse';
import { getErrorMessage, LookupError } from './lookupError';
import { parseRequestUrl } from './requestUrl';

export const RECORD_TYPE_CODES = {
  A: 1,
  AAAA: 28,
  CNAME: 5,
  MX: 15,
  NS: 2,
  TXT: 16,
  SOA: 6,
  CAA: 257,
  PTR: 12,
};

export type RecordType = keyof typeof RECORD_TYPE_CODES;

export type Resolver = { url: string; sendRequest: SendRequest };

const RECORD_SCHEMA = v.object({
  name: v.pipe(v.string(), v.transform(normalizeName)),
  type: v.number(),
  TTL: v.optional(v.number()),
  data: v.string(),
});

const RESPONSE_SCHEMA = v.object({
  Status: v.number(),
  AD: v.optional(v.boolean(), false),
  Answer: v.nullish(v.array(RECORD_SCHEMA), []),
});

export type DnsRecord = v.InferOutput<typeof RECORD_SCHEMA>;

export type DnsAnswer = { type: RecordType; records: DnsRecord[]; isNxdomain: boolean; isValidated: boolean };

export type DnsFailure = { type: RecordType; message: string };

const NOERROR = 0;
const NXDOMAIN = 3;

const ERRORS_BY_RESPONSE_CODE: Record<number, string> = {
  1: 'could not read the query (FORMERR)',
  2: "could not get an answer from the domain's name servers (SERVFAIL)",
  4: 'does not support the query (NOTIMP)',
  5: 'refused the query (REFUSED)',
};

/** Large enough for the largest DNS message, 64 KB, in its JSON form. */
const MAX_RESPONSE_BYTES = 256 * 1024;

/** Lower case, without the root's trailing dot. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/(?<=.)\.$/, '');
}

/** An RFC 8484 server answers 400 to a query without a `dns` parameter. A JSON server's 400 has a JSON body. */
function isWireFormatOnly({ status, headers, body }: HttpResponse): boolean {
  if (status === 415 || headers.get('content-type') === 'application/dns-message') return true;
  return status === 400 && !utf8toStringLoose(body).trimStart().startsWith('{');
}

async function queryType(resolver: Resolver, name: string, type: RecordType): Promise<DnsAnswer> {
  const url = parseRequestUrl(resolver.url);
  url.searchParams.set('name', name);
  url.searchParams.set('type', type);
  const response = await resolver.sendRequest({
    method: 'GET',
    url,
    accept: 'application/dns-json',
    maxBodyBytes: MAX_RESPONSE_BYTES,
  });
  if (isWireFormatOnly(response)) {
    throw new LookupError(
      `${url.host} does not offer DNS answers as JSON. Choose another resolver in Settings.`,
    );
  }

  const { Status, AD, Answer } = parseJsonResponse({ url, response }, RESPONSE_SCHEMA, 'a DNS answer');
  if (Status !== NOERROR && Status !== NXDOMAIN) {
    throw new LookupError(
      `${url.host} ${ERRORS_BY_RESPONSE_CODE[Status] ?? `answered with DNS error ${Status}`}`,
    );
  }
  return { type, records: Answer, isNxdomain: Status === NXDOMAIN, isValidated: AD };
}

/** Sends one query for each of `types` in parallel. Throws only if all of them fail. */
export async function queryTypes(
  resolver: Resolver,
  name: string,
  types: RecordType[],
): Promise<{ answers: DnsAnswer[]; failures: DnsFailure[] }> {
  const results = await Promise.all(
    types.map((type) =>
      queryType(resolver, name, type).catch((error: unknown) => ({ type, message: getErrorMessage(error) })),
    ),
  );
  const answers = results.filter((result) => 'records' in result);
  const failures = results.filter((result) => 'message' in result);
  if (answers.length === 0 && failures[0]) throw new LookupError(failures[0].message);
  return { answers, failures };
}
