import type { DetectOptions } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { decompressBytes } from '@/engine/shared/decompress';
import { decodeReadableText } from '@/engine/shared/readableText';
import { createDate } from '@/engine/shared/time/timeField';

/** `payload` is null if it is encrypted. */
export type SignedCookie = {
  framework: string;
  payload: string | Uint8Array | null;
  signature: string;
  isCompressed?: boolean;
  signedAt?: Date;
  expiresAt?: Date | null;
};

/** In both Python formats, a leading full stop marks a payload that zlib compressed. */
const FLASK_PATTERN = /^(\.?[\w-]{3,})\.([\w-]{6})\.([\w-]{27}|[\w-]{43}|[\w-]{86})$/;
const DJANGO_PATTERN = /^(\.?[\w-]+):(1[A-Za-z\d]{5}):([\w-]{27}|[\w-]{43})$/;
const RAILS_PATTERN = /^([\w+/-]{4,}={0,2})--([\da-f]{40}|[\da-f]{64})$/;
/** AES-GCM: the ciphertext, a 12-byte initialization vector and a 16-byte tag. */
const RAILS_ENCRYPTED_PATTERN = /^[A-Za-z\d+/]{4,}={0,2}--[A-Za-z\d+/]{16}--([A-Za-z\d+/]{22}==)$/;
/** AES-CBC: the signed message holds the ciphertext and a 16-byte initialization vector. */
const RAILS_CBC_MESSAGE = /^[A-Za-z\d+/]+={0,2}--[A-Za-z\d+/]{22}==$/;
const RAILS_EXPIRY = /^\{"_rails":.*"exp":"(\d{4}-\d\d-\d\dT[\d:.]{8,12}Z)"/;
const EXPRESS_PATTERN = /^s:(?:j:)?(.+)\.([A-Za-z\d+/]{43})$/;

const JSON_START = /^[{["]/;
const BASE62_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
/** Before version 1.0, itsdangerous counted seconds from 2011. */
const ITSDANGEROUS_EPOCH_SECONDS = 1_293_840_000;

function decodeJsonPayload(segment: string, options: DetectOptions): string | null {
  const isCompressed = segment.startsWith('.');
  const bytes = decodeBase64(isCompressed ? segment.slice(1) : segment);
  if (!bytes) return null;
  const payload = decodeReadableText(isCompressed ? decompressBytes(bytes, 'zlib', options).bytes : bytes);
  return payload && JSON_START.test(payload.text) ? payload.text : null;
}

function parseFlaskCookie(text: string, options: DetectOptions): SignedCookie | null {
  const [, segment = '', timestamp = '', signature] = FLASK_PATTERN.exec(text) ?? [];
  if (signature === undefined) return null;
  const payload = decodeJsonPayload(segment, options);
  const seconds = decodeBase64(timestamp)?.reduce((total, byte) => total * 256 + byte, 0);
  if (payload === null || seconds === undefined) return null;
  const unixSeconds = seconds < ITSDANGEROUS_EPOCH_SECONDS ? seconds + ITSDANGEROUS_EPOCH_SECONDS : seconds;
  const signedAt = new Date(unixSeconds * 1000);
  return { framework: 'Flask', payload, signature, isCompressed: text.startsWith('.'), signedAt };
}

function parseDjangoCookie(text: string, options: DetectOptions): SignedCookie | null {
  const [, segment = '', timestamp = '', signature] = DJANGO_PATTERN.exec(text) ?? [];
  if (signature === undefined) return null;
  const seconds = [...timestamp].reduce((total, digit) => total * 62 + BASE62_ALPHABET.indexOf(digit), 0);
  return {
    framework: 'Django',
    // Sessions are Base64 of JSON, but `set_signed_cookie` leaves its value as it is.
    payload: decodeJsonPayload(segment, options) ?? segment,
    signature,
    isCompressed: text.startsWith('.'),
    signedAt: new Date(seconds * 1000),
  };
}

function isRubyMarshal(bytes: Uint8Array): boolean {
  return bytes[0] === 4 && bytes[1] === 8;
}

function parseRailsCookie(text: string): SignedCookie | null {
  const framework = 'Rails';
  const tag = RAILS_ENCRYPTED_PATTERN.exec(text)?.[1];
  if (tag !== undefined) return { framework, payload: null, signature: tag };

  const [, segment = '', signature] = RAILS_PATTERN.exec(text) ?? [];
  const bytes = decodeBase64(segment);
  if (signature === undefined || !bytes) return null;
  if (isRubyMarshal(bytes)) return { framework, payload: bytes, signature };
  const message = decodeReadableText(bytes)?.text;
  if (message === undefined) return null;
  const expiry = RAILS_EXPIRY.exec(message)?.[1];
  const expiresAt = createDate(Date.parse(expiry ?? ''));
  return { framework, payload: RAILS_CBC_MESSAGE.test(message) ? null : message, signature, expiresAt };
}

function parseExpressCookie(text: string): SignedCookie | null {
  const [, payload, signature] = EXPRESS_PATTERN.exec(text) ?? [];
  return payload && signature ? { framework: 'Express', payload, signature } : null;
}

/** Parses a cookie value whose percent-encoding has been removed. */
export function parseSignedCookie(text: string, options: DetectOptions): SignedCookie | null {
  return (
    parseFlaskCookie(text, options) ??
    parseDjangoCookie(text, options) ??
    parseExpressCookie(text) ??
    parseRailsCookie(text)
  );
}
