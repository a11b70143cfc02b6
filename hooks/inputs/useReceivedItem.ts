import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { InputFailure } from '@/types/inputs';

/** Something from outside the app that cannot go straight to Inspect: a file to read, or a failure to show. */
export type ReceivedItem = { uri: string } | { failure: InputFailure };

const QUERY_KEY = 'receivedItem';

/** Returns a function that opens `item` on the Open screen. The route carries only its id. */
export function useOpenReceivedItem(): (item: ReceivedItem) => void {
  const queryClient = useQueryClient();
  const { createId } = useServices();

  return function openReceivedItem(item) {
    const id = createId();
    queryClient.setQueryData([QUERY_KEY, id], item);
    router.push({ pathname: '/open', params: { id } });
  };
}

export function useReceivedItem(id: string | undefined): ReceivedItem | undefined {
  const queryClient = useQueryClient();
  const [item] = useState(() => queryClient.getQueryData<ReceivedItem>([QUERY_KEY, id]));
  return item;
}
