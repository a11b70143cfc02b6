import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { goBack } from '@/hooks/navigation';
import type { NfcReadResult } from '@/types/inputs';

type NfcRead = {
  /** Null while waiting for a tag. */
  result: NfcReadResult | null;
  restartRead: () => void;
};

/** Reads a tag, and releases NFC when the screen closes. Cancel on the iOS sheet closes the screen. */
export function useNfcRead(): NfcRead {
  const { nfc, haptics, subscribeToAppFocus } = useServices();
  const [result, setResult] = useState<NfcReadResult | null>(null);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const restartRead = useCallback(() => {
    setResult(null);
    setAttemptNumber((number) => number + 1);
  }, []);

  useEffect(() => {
    const controller = new AbortController();
    void nfc.readTag(controller.signal).then((readResult) => {
      if (controller.signal.aborted) return;
      if (readResult.status === 'read') haptics.playSuccess();
      if (readResult.status === 'canceled') goBack();
      else setResult(readResult);
    });
    return () => controller.abort();
  }, [nfc, haptics, attemptNumber]);

  // The user may have switched NFC on in Settings or in the quick settings panel.
  useEffect(
    () => (result?.status === 'disabled' ? subscribeToAppFocus(restartRead) : undefined),
    [result, subscribeToAppFocus, restartRead],
  );

  return { result, restartRead };
}
