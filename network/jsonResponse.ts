import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { type GenericSchema, safeParse } from 'valibot';
import { LookupError } from './lookupError';
import type { Hop } from './redirects';
import { describeErrorStatus } from './statusText';

function parseJson(text: string, host: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text === '') throw new LookupError(`${host} sent an empty answer`);
    if (text.startsWith('<')) throw new LookupError(`${host} sent a web page instead of JSON`);
    throw new LookupError(`${host} sent malformed JSON`);
  }
}

/** Returns the body of a successful response as `schema` reads it. `formatName` is for the error message. */
export function parseJsonResponse<Output>(
  { url: { host }, response }: Hop,
  schema: GenericSchema<unknown, Output>,
  formatName: string,
): Output {
  if (response.status >= 300) throw new LookupError(describeErrorStatus(host, response));
  if (response.isTruncated) {
    throw new LookupError(`The answer from ${host} is too large (over ${response.body.length / 1024} KB)`);
  }
  const result = safeParse(schema, parseJson(utf8toStringLoose(response.body).trim(), host));
  if (!result.success) throw new LookupError(`${host} sent JSON that is not ${formatName}`);
  return result.output;
}
