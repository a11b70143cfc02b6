import { type IpAddress, loadIpaddr, parseIpAddress } from '@/engine/detectors/network/ipAddress';

/** `entries` are domain suffixes or CIDR ranges. `baseUrl` ends with a slash. */
export type RdapService = { baseUrl: string; entries: string[] };

export type RdapBootstrap = { domains: RdapService[]; networks: RdapService[] };

function loadBootstrap(): RdapBootstrap {
  return require('@/assets/data/rdapBootstrap.json') as RdapBootstrap;
}

/** The longest suffix wins (RFC 9224, section 4). */
function findDomainService(domain: string): RdapService | undefined {
  const labels = domain.split('.');
  return labels
    .map((_, index) => labels.slice(index).join('.'))
    .map((suffix) => loadBootstrap().domains.find(({ entries }) => entries.includes(suffix)))
    .find((service) => service !== undefined);
}

function findNetworkService(address: IpAddress): RdapService | undefined {
  return loadBootstrap().networks.find(({ entries }) =>
    entries.some((cidr) => {
      const subnet = loadIpaddr().parseCIDR(cidr);
      return subnet[0].kind() === address.kind() && address.match(subnet);
    }),
  );
}

/** Returns the query URL for `target`, a domain or an IP address, or null if no registry is known for it. */
export function findRdapUrl(target: string): string | null {
  const address = parseIpAddress(target);
  const service = address ? findNetworkService(address) : findDomainService(target);
  if (!service) return null;
  return service.baseUrl + (address ? `ip/${target}` : `domain/${encodeURIComponent(target)}`);
}

export function describeMissingRdapServer(target: string): string {
  const subject = parseIpAddress(target) ? target : `.${target.slice(target.lastIndexOf('.') + 1)}`;
  return `No RDAP server for ${subject}`;
}
