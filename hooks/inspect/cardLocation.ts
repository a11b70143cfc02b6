import { router } from 'expo-router';
import type { Card } from '@/engine';
import type { Field } from '@/types/field';
import type { DecodedInspection } from './inspectionQuery';

/**
 * Route parameters that identify a card or a value. Routes never carry the value itself, because the router
 * percent-decodes parameters. `path` is the card's index at each level, joined by dots.
 */
export type CardLocation = { id: string; path: string };

/** Without `path` and `field`, the value is the inspection's raw input. */
export type ValueLocation = { id: string; path?: string; field?: string };

export function findCardByPath(cards: Card[], path: string): Card | undefined {
  const [firstIndex, ...childIndexes] = path.split('.').map(Number);
  return childIndexes.reduce((card, index) => card?.children[index], cards[firstIndex ?? 0]);
}

export function findField(
  { inspection, cards }: DecodedInspection,
  { path, field }: ValueLocation,
): Field | undefined {
  if (path === undefined) return { label: 'Input', value: inspection.input, inspectable: false };
  return findCardByPath(cards, path)?.fields[Number(field)];
}

export function getChildLocation({ id, path }: CardLocation, childIndex: number): CardLocation {
  return { id, path: `${path}.${childIndex}` };
}

export function openCard(params: CardLocation): void {
  router.push({ pathname: '/card/[id]', params });
}

export function openValue(params: ValueLocation): void {
  router.push({ pathname: '/value/[id]', params });
}

export function openQrCode(params: ValueLocation): void {
  router.push({ pathname: '/qr/[id]', params });
}
