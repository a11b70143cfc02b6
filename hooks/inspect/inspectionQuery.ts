import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';
import { type Card, inspectValue } from '@/engine';
import type { Inspection } from '@/types/inspection';
import type { TimeZone } from '@/types/settings';
import { containsSecret } from '@/utils/excerpt';
import { waitForPaint } from '@/utils/waitForPaint';

export type DecodedInspection = {
  inspection: Inspection;
  cards: Card[];
  /** Whether the input holds a secret that only an ancestor marks as one, so that `cards` do not mask it. */
  hasInheritedSecret: boolean;
};

/** Its data is null for a deleted inspection. */
export type InspectionQuery = FetchQueryOptions<DecodedInspection | null>;

/** An input above this length may take longer than a frame to decode. */
const LARGE_INPUT_LENGTH = 10_000;

/** Cards are dropped soon after their last screen closes, so a reopened inspection shows current times. */
const CARD_CACHE_MILLISECONDS = 2000;

export function isLargeInput(input: string): boolean {
  return input.length > LARGE_INPUT_LENGTH;
}

function inheritsSecret(input: string, cards: Card[], parent: DecodedInspection): boolean {
  const ownSecrets = new Set(cards.flatMap((card) => card.secrets));
  const parentSecrets = parent.cards.flatMap((card) => card.secrets);
  const unmarkedSecrets = parentSecrets.filter((secret) => !ownSecrets.has(secret));
  return parent.hasInheritedSecret || containsSecret(input, unmarkedSecrets);
}

/** Computes the cards for `input`. For a large input, the progress message is painted first. */
export async function decodeInput(
  input: string,
  timeZone: TimeZone,
  parent: DecodedInspection | null,
): Promise<Omit<DecodedInspection, 'inspection'>> {
  if (isLargeInput(input)) await waitForPaint();
  const cards = inspectValue(input, { now: new Date(), timeZone });
  return { cards, hasInheritedSecret: parent !== null && inheritsSecret(input, cards, parent) };
}

function createQueryKey(id: string, timeZone: TimeZone): string[] {
  return ['inspection', id, timeZone];
}

/** Returns the inspection `id` while one of its screens is open, and otherwise null. */
export function getCachedInspection(
  queryClient: QueryClient,
  id: string,
  timeZone: TimeZone,
): DecodedInspection | null {
  return queryClient.getQueryData<DecodedInspection | null>(createQueryKey(id, timeZone)) ?? null;
}

/** The cache entry through which all screens of an inspection share one computation of its cards. */
export function createInspectionQuery(
  id: string,
  timeZone: TimeZone,
  queryFn: () => Promise<DecodedInspection | null>,
): InspectionQuery {
  return { queryKey: createQueryKey(id, timeZone), queryFn, gcTime: CARD_CACHE_MILLISECONDS };
}
