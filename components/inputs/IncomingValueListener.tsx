import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { createRefusalFailure, UNREADABLE_SHARE_FAILURE } from '@/hooks/inputs/inputFailures';
import { useClipboardAutoRead } from '@/hooks/inputs/useClipboardAutoRead';
import { useOpenReceivedItem } from '@/hooks/inputs/useReceivedItem';
import { useCreateInspection } from '@/hooks/inspect/useCreateInspection';
import { goHome } from '@/hooks/navigation';
import type { IncomingValue } from '@/types/inputs';

/** For this long after a share or link, auto-read stays off so that it cannot cover the result. */
const SHARE_PRIORITY_MILLISECONDS = 3000;

/** Opens the values that arrive without a tap in the app: shares, links and the auto-read clipboard. */
export function IncomingValueListener(): null {
  const { files, subscribeToIncomingValues } = useServices();
  const createInspection = useCreateInspection();
  const openReceivedItem = useOpenReceivedItem();
  const lastShareTime = useRef(-Infinity);

  async function inspectText(input: string, source: 'share' | 'paste'): Promise<void> {
    const refusal = await createInspection({ input, source });
    if (refusal !== null) openReceivedItem({ failure: createRefusalFailure(refusal) });
  }

  const openIncomingValue = useEffectEvent((value: IncomingValue) => {
    lastShareTime.current = Date.now();
    goHome();
    if (value.type === 'text') void inspectText(value.text, 'share');
    else openReceivedItem(value.type === 'file' ? { uri: value.uri } : { failure: UNREADABLE_SHARE_FAILURE });
  });

  useEffect(() => files.deleteLeftoverCopies(), [files]);
  useEffect(
    () => subscribeToIncomingValues((value) => openIncomingValue(value)),
    [subscribeToIncomingValues],
  );

  useClipboardAutoRead({
    shouldSkip: () => Date.now() - lastShareTime.current < SHARE_PRIORITY_MILLISECONDS,
    onText: (text) => void inspectText(text, 'paste'),
  });

  return null;
}
