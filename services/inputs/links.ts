/** Imports nothing native, because `app/+native-intent.ts` loads it on every platform. */
import { parseUrl } from '@/utils/url';

const INSPECT_LINK = /^legible:\/{1,3}inspect\/?(?:[?#]|$)/i;
/** The link with which the iOS share extension opens the app. The native module crashes without its fragment. */
const SHARE_EXTENSION_LINK = /^legible:\/\/dataUrl=legibleShareKey(?:\?[^#]*)?#(?:text|weburl|media|file)$/;

export function isInspectLink(url: string): boolean {
  return INSPECT_LINK.test(url);
}

export function isShareExtensionLink(url: string): boolean {
  return SHARE_EXTENSION_LINK.test(url);
}

/** Returns the `text` parameter of `inspectLink`, percent-decoded once, or an empty string. */
export function getLinkText(inspectLink: string): string {
  return parseUrl(inspectLink)?.searchParams.get('text') ?? '';
}
