import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useHistory, useHistoryState } from '@/contexts/HistoryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { isClipboardSeen, markClipboardSeen } from '@/hooks/seenClipboard';

type AutoReadOptions = { shouldSkip: () => boolean; onText: (text: string) => void };

/** Lets a share or link that opened the app arrive first, and an Android window gain focus at launch. */
const READ_DELAY_MILLISECONDS = 600;

/** On any other screen the user is returning to a task, as from a picker, Settings or the store. */
const INTERRUPTIBLE_PATH = /^\/(?:|history|settings|(?:inspect|card|value)\/.*)$/;

/** With auto-read on, passes new clipboard text to `onText` at launch and on return from the background. */
export function useClipboardAutoRead({ shouldSkip, onText }: AutoReadOptions): void {
  const { clipboard, subscribeToAppFocus } = useServices();
  const { autoReadClipboard } = useSettings().settings;
  const history = useHistory();
  const { status, entries } = useHistoryState();
  const pathname = usePathname();
  const isHistoryLoaded = status !== 'loading';

  /** History remembers across launches, and covers the Paste button. */
  async function isLatestPaste(text: string): Promise<boolean> {
    const entry = entries.find(({ source }) => source === 'paste');
    const inspection = entry && (await history.loadInspection(entry.id).catch(() => null));
    return inspection?.input === text;
  }

  const readClipboard = useEffectEvent(async () => {
    if (!autoReadClipboard || !INTERRUPTIBLE_PATH.test(pathname) || shouldSkip()) return;
    const text = await clipboard.readText().catch(() => '');
    if (text.trim() === '' || isClipboardSeen(clipboard, text)) return;
    markClipboardSeen(clipboard, text);
    if (!(await isLatestPaste(text))) onText(text);
  });

  useEffect(() => {
    if (!isHistoryLoaded) return undefined;
    let timer = setTimeout(() => readClipboard(), READ_DELAY_MILLISECONDS);
    // The iOS paste prompt also takes focus, so reading on every return of focus would loop.
    const unsubscribe = subscribeToAppFocus(({ isFromBackground }) => {
      if (!isFromBackground) return;
      clearTimeout(timer);
      timer = setTimeout(() => readClipboard(), READ_DELAY_MILLISECONDS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isHistoryLoaded, subscribeToAppFocus]);
}
