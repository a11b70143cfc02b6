import type { Settings } from '@/types/settings';

export const DEFAULT_RESOLVER_URL = 'https://cloudflare-dns.com/dns-query';

export function getResolverUrl({ resolver, dohUrl }: Settings): string {
  return resolver === 'doh' && dohUrl !== null ? dohUrl : DEFAULT_RESOLVER_URL;
}
