import type { Card } from '@/engine';

/** Returns the origin and kind of each child of `card`. */
export function listChildren(card: Card) {
  return card.children.map(({ origin, kind }) => [origin, kind]);
}

export function getNoticeMessages(card: Card) {
  return card.notices.map(({ message }) => message);
}

export const UUID = '6a521e68-585d-41f8-8142-f462db5b1855';

export const EXPIRED_JWT = ['{"alg":"HS256"}', '{"sub":"ann","exp":1700000000}', 'x'.repeat(32)]
  .map((segment) => Buffer.from(segment).toString('base64url'))
  .join('.');
