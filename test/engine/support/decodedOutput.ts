import { findCard, getFieldValues } from './inspect';

export const SENTENCE = 'Deploy finished on the second node, all checks passed';

export const LONG_TEXT = Array.from({ length: 300 }, (_, index) => `row ${index * index}`).join(' ');

export function encodeBase64(data: string | Uint8Array) {
  return Buffer.from(data).toString('base64');
}

export function convertHexToBase64(hex: string) {
  return Buffer.from(hex, 'hex').toString('base64');
}

/** Returns the decoded text of the first card of `kind`. */
export function getDecodedText(input: string, kind: string) {
  return getFieldValues(findCard(input, kind))['Decoded text'];
}

/** Returns the notice messages of the first card of `kind`. */
export function getNoticeMessages(input: string, kind: string) {
  return findCard(input, kind).notices.map((notice) => notice.message);
}
