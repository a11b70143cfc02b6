import type { Settings } from '@/types/settings';
import { parseUrl } from './url';

export const DEFAULT_RESOLVER_URL = 'https://cloudflare-dns.com/dns-query';

const MAX_RESOLVER_URL_LENGTH = 2000;

/** Providers publish their address as an RFC 8484 URI template, which ends with this variable. */
const URI_TEMPLATE_SUFFIX = /\{\?dns\}$/;

type ResolverUrlResult = { url: string; errorMessage: null } | { url: null; errorMessage: string };

export function getResolverUrl({ resolver, dohUrl }: Settings): string {
  return resolver === 'doh' && dohUrl !== null ? dohUrl : DEFAULT_RESOLVER_URL;
}

export function getResolverHost(resolverUrl: string): string {
  return parseUrl(resolverUrl)?.host ?? resolverUrl;
}

function rejectUrl(errorMessage: string): ResolverUrlResult {
  return { url: null, errorMessage };
}

/** Validates a typed DNS-over-HTTPS address. Returns its normalized URL, or the message for the user. */
export function validateResolverUrl(text: string): ResolverUrlResult {
  const address = text.trim().replace(URI_TEMPLATE_SUFFIX, '');
  if (address === '') return rejectUrl('Enter the address of your resolver.');
  if (address.length > MAX_RESOLVER_URL_LENGTH) return rejectUrl('This address is too long.');
  if (!/^https:\/\//i.test(address)) return rejectUrl('The address must start with https://');

  const url = /\s/.test(address) ? null : parseUrl(address);
  if (url === null) return rejectUrl('This is not a valid web address.');
  if (url.username !== '' || url.password !== '') {
    return rejectUrl('The address cannot contain a user name or password.');
  }
  url.hash = '';
  return { url: url.href, errorMessage: null };
}
