import { Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';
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
  const fileUri = `file://${filePath?.split('/').map(encodeURIComponent).join('/')}`;
  return path ?? (fileUri.startsWith(Paths.cache.uri) ? fileUri : contentUri);
}

function requestAndroidShare(): void {
  ShareIntentModule?.getShareIntent('');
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
  function handleUrl(url: string): void {
    if (isInspectLink(url)) listener({ type: 'text', text: getLinkText(url) });
    else if (Platform.OS === 'ios' && isShareExtensionLink(url)) ShareIntentModule?.getShareIntent(url);
    else return;
    clearInitialURL();
  }

  const subscriptions = [
    addEventListener('url', ({ url }) => handleUrl(url)),
    ShareIntentModule?.addListener('onChange', ({ value }) => {
      void ShareIntentModule?.clearShareIntent(SHARE_KEY);
      listener(parseShare(value));
    }),
    ShareIntentModule?.addListener('onError', () => listener({ type: 'unreadable' })),
    // Android stores the share that creates an activity, and sends no event for it until asked.
    Platform.OS === 'android' ? AppState.addEventListener('focus', requestAndroidShare) : null,
  ];

  const initialUrl = getLinkingURL();
  if (initialUrl !== null) handleUrl(initialUrl);
  if (Platform.OS === 'android') requestAndroidShare();

  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
