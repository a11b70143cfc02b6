import { toBase64, toBase64url } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { gzipSync } from 'fflate';

const SECONDS_PER_DAY = 86_400;

export function encodeBase64(text: string): string {
  return toBase64(utf8fromString(text));
}

/** Builds a JWT with a meaningless signature that expires `dayCount` days from now. */
export function createSampleJwt(dayCount: number): string {
  const expiry = Math.floor(Date.now() / 1000) + dayCount * SECONDS_PER_DAY;
  const claims = {
    iss: 'https://auth.example.com',
    sub: '0192f4a1-7c3e-7b20-9d11-5a6f0c8e2b47',
    scope: 'read write',
    iat: expiry - 7 * SECONDS_PER_DAY,
    exp: expiry,
  };
  return [
    JSON.stringify({ alg: 'HS256', typ: 'JWT' }),
    JSON.stringify(claims),
    'not a real signature, only sample',
  ]
    .map((segment) => toBase64url(utf8fromString(segment)))
    .join('.');
}

/** Base64 of gzip of JSON that holds an address and an expired token. */
export function createLayeredSample(): string {
  return toBase64(
    gzipSync(utf8fromString(JSON.stringify({ user: 'acme', ip: '8.8.8.8', jwt: createSampleJwt(-3) }))),
  );
}

/** A JSON array of `recordCount` log records, about 100 bytes each. */
export function createLargeJson(recordCount: number): string {
  const records = Array.from({ length: recordCount }, (_, index) => ({
    id: index,
    level: 'info',
    client: `10.0.${index % 7}.${index % 5}`,
    message: `Request ${index} completed without errors`,
  }));
  return JSON.stringify(records);
}
