import type { Lookup } from '@/types/action';
import { type ParsedUrl, parseUrl } from '@/utils/url';
import { createNameLookups, parseHostName } from './hostName';

/** A URL with its query and fragment as `text` spells them. */
export type Link = { text: string; url: ParsedUrl; scheme: string; query: string; fragment: string };

/** The URL parser is slow on Hermes, and servers reject a longer request line. */
const MAX_PARSED_LENGTH = 16_384;

/** Splits `text` at the first `separator`. The second part is empty if there is none. */
export function splitAtFirst(text: string, separator: string): [before: string, after: string] {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + separator.length)];
}

/** Parses an absolute URL. The query and fragment can have any length, but `url` may hold only their start. */
export function parseLink(text: string): Link | null {
  const [resource, fragment] = splitAtFirst(text, '#');
  const [base, query] = splitAtFirst(resource, '?');
  if (base.length > MAX_PARSED_LENGTH) return null;
  const url = parseUrl(resource.length > MAX_PARSED_LENGTH ? base : resource);
  return url && { text, url, scheme: url.protocol.slice(0, -1), query, fragment };
}

export function isWebLink({ scheme }: Link): boolean {
  return scheme === 'http' || scheme === 'https';
}

/** Whether the host of `link` is on a network. In an app's deep link it is only a route. */
export function hasNetworkHost({ url, scheme }: Link): boolean {
  const isNetworkScheme =
    /^(?:https?|wss?|s?ftps?|ssh|git|ldaps?|smb|rtsp|rtmp|tcp|udp|socks5h?)$|\+(?:ssh|https?)$/;
  return url.hostname !== '' && isNetworkScheme.test(scheme);
}

/** The lookups for `link`. The HTTP target has no credentials and no fragment. */
export function createLinkLookups(link: Link): Lookup[] {
  if (!hasNetworkHost(link)) return [];
  const { origin, hostname, pathname, search } = link.url;
  const name = parseHostName(hostname);
  const nameLookups = name ? createNameLookups(name) : [];
  const hasCompleteQuery = search !== '' || link.query === '';
  if (!isWebLink(link) || !hasCompleteQuery || name?.suffix === 'onion') return nameLookups;
  return [{ action: 'httpFetch', target: origin + pathname + search }, ...nameLookups];
}

/** Returns the user information and the host and port of `link`, as its text spells them. */
export function readRawAuthority({ text }: Link): { userInfo: string; hostAndPort: string } {
  const authority = /^[^:]+:[/\\]*([^/\\?#]*)/.exec(text)?.[1] ?? '';
  const atIndex = authority.lastIndexOf('@');
  return { userInfo: authority.slice(0, Math.max(0, atIndex)), hostAndPort: authority.slice(atIndex + 1) };
}
