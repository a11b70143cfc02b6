import { useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useCreateInspection } from '@/hooks/inspect/useCreateInspection';

type ScanInspection = { errorMessage: string | null; inspectScannedText: (text: string) => Promise<void> };

/** Turns the camera's stream of reads into one vibration and one inspection. */
export function useScanInspection(): ScanInspection {
  const { haptics } = useServices();
  const createInspection = useCreateInspection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Refs, because the next frame's read arrives before the next render.
  const hasAcceptedRead = useRef(false);
  const refusedText = useRef<string | null>(null);

  async function inspectScannedText(text: string): Promise<void> {
    if (hasAcceptedRead.current || text === refusedText.current) return;
    hasAcceptedRead.current = true;
    haptics.playSuccess();
    const refusal = await createInspection({ input: text, source: 'camera', navigation: 'replace' });
    if (refusal === null) return;

    setErrorMessage(refusal);
    refusedText.current = text;
    hasAcceptedRead.current = false;
  }

  return { errorMessage, inspectScannedText };
}
