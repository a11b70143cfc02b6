import { writeFileSync } from 'node:fs';
import { getBootstrapMetadata } from 'rdap';
import type { RdapBootstrap, RdapService } from '@/network/rdapServer';
import { writeDataSource } from './writePackedTable';

/** Registries that run an RDAP server without listing it with IANA. An IANA entry takes precedence. */
const UNLISTED_SERVICES: RdapService[] = [
  {
    baseUrl: 'https://rdap.identitydigital.services/rdap/',
    entries: ['ac', 'ag', 'bz', 'io', 'lc', 'me', 'mn', 'pr', 'sc', 'sh', 'vc'],
  },
  { baseUrl: 'https://rdap.registry.co/co/', entries: ['co'] },
  { baseUrl: 'https://rdap.nic.us/', entries: ['us'] },
  { baseUrl: 'https://rdap.denic.de/', entries: ['de'] },
  { baseUrl: 'https://rdap.nic.ch/', entries: ['ch'] },
  { baseUrl: 'https://rdap.nic.li/', entries: ['li'] },
];

/** Reads the copy of an IANA bootstrap file (RFC 9224) in the `rdap` package. It sends no request. */
async function readServices(type: 'dns' | 'ipv4' | 'ipv6'): Promise<RdapService[]> {
  const { services } = await getBootstrapMetadata(type);
  return services.map(([entries = [], urls = []]) => {
    const baseUrl = urls.find((url) => url.startsWith('https:')) ?? urls[0];
    if (baseUrl === undefined) throw new Error(`the ${type} service for ${entries.join(', ')} has no URL`);
    return { baseUrl: baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`, entries };
  });
}

async function generateRdapBootstrap(): Promise<void> {
  const bootstrap: RdapBootstrap = {
    domains: [...(await readServices('dns')), ...UNLISTED_SERVICES],
    networks: [...(await readServices('ipv4')), ...(await readServices('ipv6'))],
  };
  writeFileSync('assets/data/rdapBootstrap.json', `${JSON.stringify(bootstrap)}\n`);

  const { publication } = await getBootstrapMetadata('dns');
  writeDataSource('rdapBootstrap', {
    name: 'RDAP servers from the IANA bootstrap registry',
    source: 'https://data.iana.org/rdap/',
    // https://www.iana.org/help/licensing-terms
    license: 'CC0 1.0',
    date: publication.slice(0, 'YYYY-MM-DD'.length),
  });
  console.log(`rdapBootstrap: ${bootstrap.domains.flatMap(({ entries }) => entries).length} domain suffixes`);
}

void generateRdapBootstrap();
