import type { Clipboard } from '@/services/core/clipboard';

/** Kept in memory only, because the clipboard often holds a secret. */
const lastSeenTexts = new WeakMap<Clipboard, string>();

/** Records that the app has read or written `text`, so that auto-read does not inspect it. */
export function markClipboardSeen(clipboard: Clipboard, text: string): void {
  lastSeenTexts.set(clipboard, text);
}

export function isClipboardSeen(clipboard: Clipboard, text: string): boolean {
  return lastSeenTexts.get(clipboard) === text;
}
