import { Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import type { IncomingValue } from '@/types/inputs';
import { getLinkText, isInspectLink, isShareExtensionLink } from './links';

export type IncomingValueListener = (value: IncomingValue) => void;

/** iOS gives `path`; Android gives `contentUri` and `filePath`. */
type SharedFile = { path?: string; contentUri?: string; filePath?: string | null };

type NativeShare = { text?: string | null; weburls?: { url: string }[]; files?: SharedFile[] };

/** The key under which the iOS share extension stores its payload in the app group. */
const SHARE_KEY = 'legibleShareKey';

/** Android's `filePath` is either a copy in the cache or the user's original, which must not be deleted. */
function getFileUri({ path, contentUri, filePath }: SharedFile): string | undefined {
  if (!filePath) return path ?? contentUri;
  const fileUri = `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
  return fileUri.startsWith(Paths.cache.uri) ? fileUri : contentUri;
}

function parseShare(payload: string | NativeShare): IncomingValue {
  const share = typeof payload === 'string' ? (JSON.parse(payload) as NativeShare) : payload;
  const text = share.text ?? share.weburls?.[0]?.url;
  if (text !== undefined) return { type: 'text', text };
  const uri = share.files?.[0] && getFileUri(share.files[0]);
  return uri === undefined ? { type: 'unreadable' } : { type: 'file', uri };
}

/**
 * Calls `listener` once for each share and inspect link, including the one that launched the app. It uses
 * expo-share-intent's module and not its hook, which searches the whole text for a URL with a backtracking
 * pattern before any size check, and drops Android's `contentUri`.
 */
export function subscribeToIncomingValues(listener: IncomingValueListener): () => void {
  function deliverShare(value: IncomingValue): void {
    void ShareIntentModule?.clearShareIntent(SHARE_KEY);
    listener(value);
  }

  /** Makes the module send the stored share, if any, as an `onChange` event. Android ignores `url`. */
  async function requestShare(url = ''): Promise<void> {
    try {
      await ShareIntentModule?.getShareIntent(url);
    } catch {
      // Android rejects a file that it cannot query, and keeps it stored.
      deliverShare({ type: 'unreadable' });
    }
  }

  function handleUrl(url: string): void {
    clearInitialURL();
    if (isInspectLink(url)) listener({ type: 'text', text: getLinkText(url) });
    else if (Platform.OS === 'ios' && isShareExtensionLink(url)) void requestShare(url);
  }

  /** Android announces no share: `plugins/withSingleIntentDelivery.js` stores it before the app resumes. */
  function handleAppState(state: AppStateStatus): void {
    if (Platform.OS === 'android' && state === 'active') void requestShare();
  }

  const subscriptions = [
    addEventListener('url', ({ url }) => handleUrl(url)),
    AppState.addEventListener('change', handleAppState),
    ShareIntentModule?.addListener('onChange', ({ value }) => deliverShare(parseShare(value))),
    ShareIntentModule?.addListener('onError', () => listener({ type: 'unreadable' })),
  ];

  const initialUrl = getLinkingURL();
  if (initialUrl !== null) handleUrl(initialUrl);
  if (Platform.OS === 'android') void requestShare();

  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
