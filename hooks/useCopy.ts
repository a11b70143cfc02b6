import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { markClipboardSeen } from './seenClipboard';
import { useAnnouncement } from './useAnnouncement';

type CopyFeedback = 'Copied' | 'Could not copy';

const FEEDBACK_MILLISECONDS = 1500;

/** Copies text to the clipboard, and reports the outcome for a moment. */
export function useCopy(): { feedback: CopyFeedback | null; copyText: (text: string) => Promise<void> } {
  const { clipboard } = useServices();
  const [feedback, setFeedback] = useState<CopyFeedback | null>(null);
  useAnnouncement(feedback);

  useEffect(() => {
    if (feedback === null) return undefined;
    const timer = setTimeout(() => setFeedback(null), FEEDBACK_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [feedback]);

  async function copyText(text: string): Promise<void> {
    try {
      await clipboard.writeText(text);
      markClipboardSeen(clipboard, text);
      setFeedback('Copied');
    } catch {
      setFeedback('Could not copy');
    }
  }

  return { feedback, copyText };
}
