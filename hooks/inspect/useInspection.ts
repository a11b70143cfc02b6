import { type QueryClient, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useHistory } from '@/contexts/HistoryContext';
import { useSettings } from '@/contexts/SettingsContext';
import { type Card, inspectValue } from '@/engine';
import type { Inspection } from '@/types/inspection';
import type { TimeZone } from '@/types/settings';
import { waitForPaint } from '@/utils/waitForPaint';

export type DecodedInspection = { inspection: Inspection; cards: Card[] };

export type InspectionState =
  { status: 'decoding' | 'deleted' | 'unreadable' } | ({ status: 'ready' } & DecodedInspection);

type InspectionQuery = UseQueryOptions<DecodedInspection | null>;

/** An input above this length may take longer than a frame to decode. */
const LARGE_INPUT_LENGTH = 10_000;

/** Cards are dropped soon after their last screen closes, so a reopened inspection shows current times. */
const CARD_CACHE_MILLISECONDS = 2000;

export function isLargeInput(input: string): boolean {
  return input.length > LARGE_INPUT_LENGTH;
}

/** Computes the cards for `input`. For a large input, the progress message is painted first. */
export async function decodeInput(input: string, timeZone: TimeZone): Promise<Card[]> {
  if (isLargeInput(input)) await waitForPaint();
  return inspectValue(input, { now: new Date(), timeZone });
}

function createQueryKey(id: string, timeZone: TimeZone): string[] {
  return ['inspection', id, timeZone];
}

/** Returns the cards of the inspection `id` while one of its screens is open, and otherwise none. */
export function getCachedCards(queryClient: QueryClient, id: string, timeZone: TimeZone): Card[] {
  return queryClient.getQueryData<DecodedInspection | null>(createQueryKey(id, timeZone))?.cards ?? [];
}

/** The cache entry through which all screens of an inspection share one computation of its cards. */
export function createInspectionQuery(
  id: string,
  timeZone: TimeZone,
  queryFn: () => Promise<DecodedInspection | null>,
): InspectionQuery {
  return { queryKey: createQueryKey(id, timeZone), queryFn, gcTime: CARD_CACHE_MILLISECONDS };
}

export function useInspection(id: string): InspectionState {
  const history = useHistory();
  const { tz } = useSettings().settings;
  const { data, status } = useQuery(
    createInspectionQuery(id, tz, async () => {
      const inspection = await history.loadInspection(id);
      return inspection && { inspection, cards: await decodeInput(inspection.input, tz) };
    }),
  );
  if (status === 'pending') return { status: 'decoding' };
  if (status === 'error') return { status: 'unreadable' };
  return data === null ? { status: 'deleted' } : { status: 'ready', ...data };
}
