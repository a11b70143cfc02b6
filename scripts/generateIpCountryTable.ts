import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { TableRow } from '@/engine/detectors/network/packedTable';
import { writeDataSource, writePackedTable } from './writePackedTable';

const PACKAGE_DIRECTORY = dirname(require.resolve('@ip-location-db/dbip-country/package.json'));

/** Fixed-width hex sorts like the address, with or without its trailing zeros. */
function formatKey(address: bigint, hexLength: number): string {
  return address.toString(16).padStart(hexLength, '0').replace(/0+$/, '');
}

/** Maps the first address of each range to its country code, and that of each gap to an empty string. */
function readRows(fileName: string, hexLength: number): TableRow[] {
  const countryCodesByKey = new Map<string, string>();
  for (const line of readFileSync(`${PACKAGE_DIRECTORY}/${fileName}`, 'utf8').trim().split('\n')) {
    const [start, end, countryCode] = line.split(',');
    if (!start || !end || !countryCode) throw new Error(`${fileName} has a malformed line: ${line}`);
    countryCodesByKey.set(formatKey(BigInt(start), hexLength), countryCode);
    // The file is sorted, so an adjacent range overwrites this gap.
    countryCodesByKey.set(formatKey(BigInt(end) + 1n, hexLength), '');
  }
  return [...countryCodesByKey];
}

/** The package version ends in the date and hour of its data, as in 2.3.2026060120. */
function readDataDate(): string {
  const manifest = readFileSync(`${PACKAGE_DIRECTORY}/package.json`, 'utf8');
  const { version } = JSON.parse(manifest) as { version: string };
  return version.replace(/^\d+\.\d+\.(\d{4})(\d\d)(\d\d)\d\d$/, '$1-$2-$3');
}

writePackedTable('ipv4Countries', readRows('dbip-country-ipv4-num.csv', 8));
writePackedTable('ipv6Countries', readRows('dbip-country-ipv6-num.csv', 32));
writeDataSource('ipCountries', {
  name: 'IP geolocation by DB-IP',
  source: 'https://db-ip.com',
  license: 'CC BY 4.0',
  date: readDataDate(),
});
