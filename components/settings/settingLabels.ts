import type { Appearance, Settings, TimeZone } from '@/types/settings';
import { formatCount } from '@/utils/format';
import { DEFAULT_RESOLVER_URL, getResolverHost, getResolverUrl } from '@/utils/resolver';

export const TIME_ZONE_LABELS: Record<TimeZone, string> = { local: 'Local time', utc: 'UTC' };

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  dark: 'Dark',
  light: 'Light',
  system: 'System',
};

export function formatHistoryLimit(historyLimit: number): string {
  return formatCount(historyLimit, 'inspection');
}

/** "Default (cloudflare-dns.com)", or the host of the custom resolver. */
export function formatResolver(settings: Settings): string {
  const url = getResolverUrl(settings);
  return url === DEFAULT_RESOLVER_URL ? `Default (${getResolverHost(url)})` : getResolverHost(url);
}
