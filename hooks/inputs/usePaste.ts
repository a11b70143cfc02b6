import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useCreateInspection } from '@/hooks/inspect/useCreateInspection';
import { markClipboardSeen } from '@/hooks/seenClipboard';

/** iOS reports a refused paste prompt as an empty clipboard, so one message covers both. */
const EMPTY_CLIPBOARD_MESSAGE = 'The clipboard has no text, or pasting was not allowed.';

type Paste = { errorMessage: string | null; isPasting: boolean; pasteClipboard: () => Promise<void> };

export function usePaste(): Paste {
  const { clipboard } = useServices();
  const createInspection = useCreateInspection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPasting, setIsPasting] = useState(false);

  useFocusEffect(useCallback(() => () => setErrorMessage(null), []));

  async function pasteClipboard(): Promise<void> {
    setErrorMessage(null);
    setIsPasting(true);
    const input = await clipboard.readText().catch(() => '');
    markClipboardSeen(clipboard, input);
    setErrorMessage(
      input === '' ? EMPTY_CLIPBOARD_MESSAGE : await createInspection({ input, source: 'paste' }),
    );
    setIsPasting(false);
  }

  return { errorMessage, isPasting, pasteClipboard };
}
