import { getNoticeMessages } from './containers';
import { findCard, getFieldValues } from './inspect';

export const SENTENCE = 'Deploy finished on the second node, all checks passed';

export const LONG_TEXT = Array.from({ length: 300 }, (_, index) => `row ${index * index}`).join(' ');

export function convertHexToBase64(hex: string) {
  return Buffer.from(hex, 'hex').toString('base64');
}

/** Returns the decoded text of the first card of `kind`. */
export function getDecodedText(input: string, kind: string) {
  return getFieldValues(findCard(input, kind))['Decoded text'];
}

/** Returns the notice messages of the first card of `kind`. */
export function findNoticeMessages(input: string, kind: string) {
  return getNoticeMessages(findCard(input, kind));
}
